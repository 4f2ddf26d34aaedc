package rentroll

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"turnstead/internal/apperror"
	"turnstead/internal/optional"
)

// FuzzRead checks that any content gives either a refusal for the user or units that can be saved.
func FuzzRead(f *testing.F) {
	for fileName := range expectedSampleUnits {
		f.Add(readSample(f, fileName))
	}
	f.Add(readSample(f, "units-with-errors.csv"))

	f.Fuzz(func(t *testing.T, content []byte) {
		report, err := Read(content, nil)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
		}
		isSeen := map[unitKey]bool{}
		for _, unit := range report.Units {
			text := unit.Property.Name + unit.Property.Address + unit.Number + unit.FloorPlan
			require.True(t, utf8.ValidString(text))
			require.NotContains(t, text, "\x00")
			require.NotEmpty(t, unit.Number)
			require.GreaterOrEqual(t, optional.Get(unit.RentCents), 0)
			require.LessOrEqual(t, optional.Get(unit.RentCents), maxRentCents)
			require.False(t, isSeen[newUnitKey(unit)], "unit %q is repeated", unit.Number)
			isSeen[newUnitKey(unit)] = true
		}
	})
}
