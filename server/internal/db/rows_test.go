package db_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/db"
)

func getInitial(word string) string {
	return word[:1]
}

func TestGroupRowsKeepsOrderWithinEachGroup(t *testing.T) {
	groups := db.GroupRows([]string{"a2", "a1", "b1", "a3"}, getInitial)

	assert.Equal(t, map[string][]string{"a": {"a2", "a1", "a3"}, "b": {"b1"}}, groups)
}

func TestGroupRowsLeavesItsInputUnchanged(t *testing.T) {
	rows := []string{"a1", "b1", "a2"}

	db.GroupRows(rows, getInitial)

	assert.Equal(t, []string{"a1", "b1", "a2"}, rows)
}
