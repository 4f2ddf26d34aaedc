// Package property manages properties and their units.
package property

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

const defaultTargetDays = 7

var (
	errInvalidTimeZone      = apperror.NewInvalidField("time_zone", "invalid_time_zone", "Choose a time zone from the list.")
	errPropertyHasOpenTurns = apperror.New(
		apperror.Conflict, "property_has_open_turns", "Lease or cancel this property's active turns first.")
)

// Handler serves the property and unit operations.
type Handler struct {
	Pool *db.Pool
}

// ListProperties implements GET /properties.
func (h Handler) ListProperties(ctx context.Context, _ api.ListPropertiesRequestObject) (api.ListPropertiesResponseObject, error) {
	rows, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.PropertyDetail, error) {
		return tx.ListProperties(ctx)
	})
	return api.ListProperties200JSONResponse{Items: db.ConvertRows(rows, convertProperty)}, err
}

// CreateProperty implements POST /properties.
func (h Handler) CreateProperty(ctx context.Context, request api.CreatePropertyRequestObject) (api.CreatePropertyResponseObject, error) {
	property, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Property, error) {
		propertyID, err := Create(ctx, tx, *request.Body)
		if err != nil {
			return api.Property{}, err
		}
		return loadProperty(ctx, tx, propertyID)
	})
	return api.CreateProperty201JSONResponse(property), err
}

// UpdateProperty implements PATCH /properties/{id}.
func (h Handler) UpdateProperty(ctx context.Context, request api.UpdatePropertyRequestObject) (api.UpdatePropertyResponseObject, error) {
	property, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Property, error) {
		if err := updateProperty(ctx, tx, request.ID, *request.Body); err != nil {
			return api.Property{}, err
		}
		return loadProperty(ctx, tx, request.ID)
	})
	return api.UpdateProperty200JSONResponse(property), err
}

// DeleteProperty implements DELETE /properties/{id}.
func (h Handler) DeleteProperty(ctx context.Context, request api.DeletePropertyRequestObject) (api.DeletePropertyResponseObject, error) {
	return api.DeleteProperty204Response{}, db.Execute(ctx, h.Pool, db.Managers, func(tx *db.Tx) error {
		current, err := lockProperty(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if current.OpenTurnCount > 0 {
			return errPropertyHasOpenTurns
		}
		return tx.DeleteProperty(ctx, request.ID)
	})
}

// Create inserts a property and gives the acting manager access to it.
func Create(ctx context.Context, tx *db.Tx, input api.NewProperty) (uuid.UUID, error) {
	if !isValidTimeZone(input.TimeZone) {
		return uuid.Nil, errInvalidTimeZone
	}
	var propertyID uuid.UUID
	err := tx.AsSystem(ctx, func() (err error) {
		propertyID, err = tx.CreateProperty(ctx, db.CreatePropertyParams{
			Name:              strings.TrimSpace(input.Name),
			TimeZone:          input.TimeZone,
			TargetDays:        optional.GetOr(input.TargetDays, defaultTargetDays),
			Address:           optional.GetTrimmed(input.Address),
			EntryInstructions: optional.GetTrimmed(input.EntryInstructions),
			ContactPhone:      optional.GetTrimmed(input.ContactPhone),
		})
		if err != nil {
			return fmt.Errorf("create property: %w", err)
		}
		return tx.GrantPropertyToActor(ctx, propertyID)
	})
	return propertyID, err
}

func updateProperty(ctx context.Context, tx *db.Tx, propertyID uuid.UUID, update api.PropertyUpdate) error {
	if update.TimeZone != nil && !isValidTimeZone(*update.TimeZone) {
		return errInvalidTimeZone
	}
	current, err := lockProperty(ctx, tx, propertyID)
	if err != nil {
		return err
	}
	if optional.Get(update.Archived) && current.OpenTurnCount > 0 {
		return errPropertyHasOpenTurns
	}
	return tx.UpdateProperty(ctx, db.UpdatePropertyParams{
		ID:                propertyID,
		Name:              optional.Trim(update.Name),
		TimeZone:          update.TimeZone,
		TargetDays:        update.TargetDays,
		Address:           optional.Trim(update.Address),
		EntryInstructions: optional.Trim(update.EntryInstructions),
		ContactPhone:      optional.Trim(update.ContactPhone),
		WorkingDays:       optional.Get(update.WorkingDays),
		NonWorkingDates:   optional.Get(update.NonWorkingDates),
		Archived:          update.Archived,
	})
}

// isValidTimeZone requires the Area/Location form or UTC. Go also accepts "" and "Local", and
// PostgreSQL reads a bare name such as "CET" as a fixed offset without daylight saving.
func isValidTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && (name == "UTC" || strings.Contains(name, "/"))
}

// lockProperty reads the property after it holds the lock, so OpenTurnCount stays true until commit.
func lockProperty(ctx context.Context, tx *db.Tx, propertyID uuid.UUID) (db.PropertyDetail, error) {
	if _, err := tx.LockProperty(ctx, propertyID); err != nil {
		return db.PropertyDetail{}, fmt.Errorf("lock property %s: %w", propertyID, err)
	}
	return tx.GetPropertyDetail(ctx, propertyID)
}

func loadProperty(ctx context.Context, tx *db.Tx, propertyID uuid.UUID) (api.Property, error) {
	row, err := tx.GetPropertyDetail(ctx, propertyID)
	return convertProperty(row), err
}

func convertProperty(row db.PropertyDetail) api.Property {
	return api.Property{
		ID:                row.ID,
		Name:              row.Name,
		TimeZone:          row.TimeZone,
		Today:             row.Today,
		TargetDays:        row.TargetDays,
		Address:           row.Address,
		EntryInstructions: row.EntryInstructions,
		ContactPhone:      row.ContactPhone,
		WorkingDays:       row.WorkingDays,
		NonWorkingDates:   row.NonWorkingDates,
		Archived:          row.Archived,
		UnitCount:         row.UnitCount,
		OpenTurnCount:     row.OpenTurnCount,
	}
}
