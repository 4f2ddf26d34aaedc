package board

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/paging"
)

// formatCursor identifies a page's last turn. The next page starts after sortKey and turnID, so it is
// unaffected by turns that enter or leave earlier pages.
func formatCursor(sortKey int64, turnID uuid.UUID) string {
	return fmt.Sprintf("%d_%s", sortKey, turnID)
}

// parseCursor returns the arguments of formatCursor. The turn ID is nil when cursor is nil.
func parseCursor(cursor *string) (int64, *uuid.UUID, error) {
	if cursor == nil {
		return 0, nil, nil
	}
	sortKeyText, turnIDText, _ := strings.Cut(*cursor, "_")
	sortKey, sortKeyErr := strconv.ParseInt(sortKeyText, 10, 64)
	turnID, turnIDErr := uuid.Parse(turnIDText)
	if sortKeyErr != nil || turnIDErr != nil {
		return 0, nil, paging.ErrInvalidCursor
	}
	return sortKey, &turnID, nil
}
