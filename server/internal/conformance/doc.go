// Package conformance holds the tests that apply to every operation in openapi.yaml and to every table.
// A new operation needs a row in one of the table_*_test.go files.
package conformance
