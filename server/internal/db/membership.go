package db

import (
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/domain"
)

// CanWorkAt reports whether the member could act on a task at the property. A worker's access follows
// the task, but a manager's ends at their properties.
func (m Membership) CanWorkAt(propertyID uuid.UUID) bool {
	hasAllProperties := m.Role == domain.RolePM && len(m.PropertyIDs) == 0
	return m.Active && (!m.Role.IsManager() || hasAllProperties || slices.Contains(m.PropertyIDs, propertyID))
}
