// Package paging implements cursors for lists that are ordered by descending sequence_number.
package paging

import (
	"math"
	"strconv"

	"turnstead/internal/apperror"
)

// ErrInvalidCursor reports a cursor that no earlier page returned.
var ErrInvalidCursor = apperror.ErrInvalidRequest.WithField("cursor")

// ParseCursor returns the exclusive upper bound of the page's sequence numbers.
func ParseCursor(cursor *string) (int64, error) {
	if cursor == nil {
		return math.MaxInt64, nil
	}
	sequenceNumber, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil {
		return 0, ErrInvalidCursor
	}
	return sequenceNumber, nil
}

// SplitPage takes up to pageSize+1 rows and returns one page and the next page's cursor, if there is one.
func SplitPage[T any](rows []T, pageSize int, getSequenceNumber func(T) int64) ([]T, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(strconv.FormatInt(getSequenceNumber(rows[pageSize-1]), 10))
}
