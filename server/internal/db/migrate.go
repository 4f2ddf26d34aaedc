package db

import (
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"turnstead/migrations"
)

// Migrate applies pending migrations on a connection of its own, as the login that owns the tables.
// An advisory lock serializes concurrent calls.
func Migrate(databaseURL string) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read embedded migrations: %w", err)
	}
	// Only the pool's parser removes the pool_* parameters, which PostgreSQL would refuse.
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection := stdlib.OpenDB(*poolConfig.ConnConfig)
	driver, err := migratepgx.WithInstance(connection, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), connection.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
