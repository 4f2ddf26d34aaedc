package apitest

import (
	"time"

	"cloud.google.com/go/civil"
)

// Day is 24 hours, for Server.AdvanceTime.
const Day = 24 * time.Hour

// ParseDate returns the date of a YYYY-MM-DD literal. It panics on any other text.
func ParseDate(literal string) civil.Date {
	date, err := civil.ParseDate(literal)
	if err != nil {
		panic(err)
	}
	return date
}

// ParseTime returns the UTC time of an RFC 3339 literal. It panics on any other text.
func ParseTime(literal string) time.Time {
	instant, err := time.Parse(time.RFC3339, literal)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}
