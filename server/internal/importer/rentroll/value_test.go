package rentroll

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
)

func TestAmountSpellings(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"1495.5", "$ 1,495.50", "1.495,50", "1 495,50", "USD 1495.50", "$1,495.50/mo", "1.4955E+3", "1495.4999999999998"} {
		cents, _ := parseAmount(text)

		assert.Equal(t, new(149550), cents, text)
	}
}

func TestAmountProblems(t *testing.T) {
	t.Parallel()
	expectedByText := map[string]string{
		"($1,400.00)": "negative_rent", "1400-": "negative_rent", "1.460": "ambiguous_rent",
		"1400-1500": "invalid_rent", "14,00,0": "invalid_rent", "NaN": "invalid_rent", "1e999": "invalid_rent",
	}
	for text, expected := range expectedByText {
		_, problemCode := parseAmount(text)

		assert.Equal(t, expected, problemCode, text)
	}
}

func TestDateSpellings(t *testing.T) {
	t.Parallel()
	spellings := []string{
		"02/03/2027", "2-3-27", "2/3/2027 12:00:00 AM", "2027-02-03", "2027/2/3", "20270203", "2027-02-03T00:00:00Z",
		"Feb 3, 2027", "Wednesday, February 3rd, 2027", "03-FEB-27", "46421", "46421.5",
	}
	for _, text := range spellings {
		date, _ := new(dateParser).parseDate(text)

		assert.Equal(t, &civil.Date{Year: 2027, Month: 2, Day: 3}, date, text)
	}
}

func TestPlaceholderDateMeansNoDate(t *testing.T) {
	t.Parallel()
	date, problemCode := new(dateParser).parseDate("12/31/2099")

	assert.Nil(t, date)
	assert.Empty(t, problemCode)
}

func TestStatuses(t *testing.T) {
	t.Parallel()
	expectedByText := map[string]Status{
		"Occupied No Notice": StatusOccupied, "Occupied-NTVL": StatusNotice, "Evict": StatusNotice,
		"Vacant Rented Not Ready": StatusVacant, "Vacant Unrented Ready": StatusVacantReady, "Admin/Down": StatusUnavailable,
		"Pending renewal": statusRenewal, "Current/Notice/Vacant Residents": StatusUnknown,
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, parseStatus(text), text)
	}
}
