package property

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

const maxRangeLength = 500

var (
	errInvalidUnitRange = apperror.NewInvalidField(
		"last_number", "invalid_unit_range", "Enter two numbers that count up, such as 101 and 124, or B-01 and B-12.")
	errUnitRangeTooLong = apperror.NewInvalidField("last_number", "unit_range_too_long", "Add up to 500 units at a time.")

	// lastDigitsPattern captures the text before the last group of digits, that group, and the text after it.
	lastDigitsPattern = regexp.MustCompile(`^(.*?)(\d+)(\D*)$`)
)

// CreateUnitRange implements POST /properties/{id}/unit-ranges.
func (h Handler) CreateUnitRange(ctx context.Context, request api.CreateUnitRangeRequestObject) (api.CreateUnitRangeResponseObject, error) {
	result, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.UnitRangeResult, error) {
		if _, err := tx.LockProperty(ctx, request.ID); err != nil {
			return api.UnitRangeResult{}, fmt.Errorf("lock property %s: %w", request.ID, err)
		}
		numbers, err := expandRange(strings.TrimSpace(request.Body.FirstNumber), strings.TrimSpace(request.Body.LastNumber))
		if err != nil {
			return api.UnitRangeResult{}, err
		}
		createdCount, err := tx.CreateMissingUnits(ctx, db.CreateMissingUnitsParams{
			PropertyID:      request.ID,
			Numbers:         numbers,
			FloorPlan:       optional.GetTrimmed(request.Body.FloorPlan),
			MarketRentCents: request.Body.MarketRentCents,
		})
		return api.UnitRangeResult{CreatedCount: int(createdCount), SkippedCount: len(numbers) - int(createdCount)}, err
	})
	return api.CreateUnitRange201JSONResponse(result), err
}

// expandRange counts in the last group of digits, and keeps the zero padding of firstNumber.
func expandRange(firstNumber, lastNumber string) ([]string, error) {
	firstParts, lastParts := lastDigitsPattern.FindStringSubmatch(firstNumber), lastDigitsPattern.FindStringSubmatch(lastNumber)
	if firstParts == nil || lastParts == nil {
		return nil, errInvalidUnitRange
	}
	prefix, firstDigits, suffix := firstParts[1], firstParts[2], firstParts[3]
	if !strings.EqualFold(prefix, lastParts[1]) || !strings.EqualFold(suffix, lastParts[3]) {
		return nil, errInvalidUnitRange
	}
	firstValue, firstErr := strconv.Atoi(firstDigits)
	lastValue, lastErr := strconv.Atoi(lastParts[2])
	if firstErr != nil || lastErr != nil || lastValue < firstValue {
		return nil, errInvalidUnitRange
	}
	if lastValue-firstValue >= maxRangeLength {
		return nil, errUnitRangeTooLong
	}

	numbers := make([]string, lastValue-firstValue+1)
	for index := range numbers {
		numbers[index] = fmt.Sprintf("%s%0*d%s", prefix, len(firstDigits), firstValue+index, suffix)
	}
	return numbers, nil
}
