package board

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/paging"
)

// cursor holds the arguments of formatCursor. It is zero for the first page.
type cursor struct {
	sortKey int64
	turnID  *uuid.UUID
}

// formatCursor identifies a page's last turn. The next page starts after sortKey and turnID, so it is
// unaffected by turns that enter or leave earlier pages.
func formatCursor(sortKey int64, turnID uuid.UUID) string {
	return fmt.Sprintf("%d_%s", sortKey, turnID)
}

func parseCursor(text *string) (cursor, error) {
	if text == nil {
		return cursor{}, nil
	}
	sortKeyText, turnIDText, _ := strings.Cut(*text, "_")
	sortKey, sortKeyErr := strconv.ParseInt(sortKeyText, 10, 64)
	turnID, turnIDErr := uuid.Parse(turnIDText)
	if sortKeyErr != nil || turnIDErr != nil {
		return cursor{}, paging.ErrInvalidCursor
	}
	return cursor{sortKey: sortKey, turnID: &turnID}, nil
}
