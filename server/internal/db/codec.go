package db

import (
	"context"
	"errors"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerCodecs makes pgx convert uuid.UUID and civil.Date from their binary form. It would otherwise
// use their database/sql methods, which format and parse a string for each value.
func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: adapterCodec[uuid.UUID]{
		Codec: pgtype.UUIDCodec{}, adaptValue: func(id *uuid.UUID) any { return (*uuidAdapter)(id) },
	}}
	dateType := &pgtype.Type{Name: "date", OID: pgtype.DateOID, Codec: adapterCodec[civil.Date]{
		Codec: pgtype.DateCodec{}, adaptValue: func(date *civil.Date) any { return (*dateAdapter)(date) },
	}}
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		uuidType,
		dateType,
		{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}},
		{Name: "_date", OID: pgtype.DateArrayOID, Codec: &pgtype.ArrayCodec{ElementType: dateType}},
	})
	return nil
}

// adapterCodec is a Codec that also handles T, through the pgtype interfaces of adaptValue's result.
type adapterCodec[T any] struct {
	pgtype.Codec
	adaptValue func(*T) any
}

func (c adapterCodec[T]) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, ok := target.(*T); !ok {
		return c.Codec.PlanScan(typeMap, oid, format, target)
	}
	plan := c.Codec.PlanScan(typeMap, oid, format, c.adaptValue(new(T)))
	return scanFunc(func(source []byte, target any) error { return plan.Scan(source, c.adaptValue(target.(*T))) })
}

func (c adapterCodec[T]) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, ok := value.(T); !ok {
		return c.Codec.PlanEncode(typeMap, oid, format, value)
	}
	plan := c.Codec.PlanEncode(typeMap, oid, format, c.adaptValue(new(T)))
	return encodeFunc(func(value any, buffer []byte) ([]byte, error) {
		return plan.Encode(c.adaptValue(new(value.(T))), buffer)
	})
}

type scanFunc func(source []byte, target any) error

func (f scanFunc) Scan(source []byte, target any) error { return f(source, target) }

type encodeFunc func(value any, buffer []byte) ([]byte, error)

func (f encodeFunc) Encode(value any, buffer []byte) ([]byte, error) { return f(value, buffer) }

type uuidAdapter uuid.UUID

func (a *uuidAdapter) ScanUUID(value pgtype.UUID) error {
	if !value.Valid {
		return errors.New("cannot scan NULL into uuid.UUID")
	}
	*a = value.Bytes
	return nil
}

func (a *uuidAdapter) UUIDValue() (pgtype.UUID, error) {
	return pgtype.UUID{Bytes: *a, Valid: true}, nil
}

type dateAdapter civil.Date

func (a *dateAdapter) ScanDate(value pgtype.Date) error {
	if !value.Valid || value.InfinityModifier != pgtype.Finite {
		return errors.New("cannot scan NULL or infinity into civil.Date")
	}
	*a = dateAdapter(civil.DateOf(value.Time))
	return nil
}

func (a *dateAdapter) DateValue() (pgtype.Date, error) {
	date := civil.Date(*a)
	if !date.IsValid() {
		return pgtype.Date{}, fmt.Errorf("date %s does not exist", date)
	}
	return pgtype.Date{Time: date.In(time.UTC), Valid: true}, nil
}
