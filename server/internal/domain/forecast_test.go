package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/domain"
)

func TestCalculateForecast(t *testing.T) {
	t.Parallel()
	tasks := []domain.TaskState{
		{Trade: "maintenance", Status: "finished", DueDate: createJanuaryDate(4)},
		{Trade: "paint", Status: "started", DueDate: createJanuaryDate(12)},
		{Trade: "inspection", Status: "assigned", DueDate: createJanuaryDate(14)},
	}
	for currentDay, expectedDay := range map[int]int{11: 14, 12: 14, 13: 15, 14: 19} {
		actual := domain.CalculateForecast(weekdayCalendar, createJanuaryDate(currentDay), tasks)
		assert.Equal(t, createJanuaryDate(expectedDay), actual.ReadyDate, "on January %d", currentDay)
	}
}

func TestForecastIsNeverBeforeToday(t *testing.T) {
	t.Parallel()
	tasks := []domain.TaskState{{Trade: "inspection", Status: "assigned", DueDate: createJanuaryDate(15)}}

	assert.Equal(t, createJanuaryDate(17), domain.CalculateForecast(weekdayCalendar, createJanuaryDate(17), tasks).ReadyDate)
}

func TestAssessRisk(t *testing.T) {
	t.Parallel()
	deadline, leaseDate := createJanuaryDate(14), createJanuaryDate(16)
	for readyDay, expected := range map[int]domain.Risk{14: "on_track", 15: "at_risk", 16: "move_in_at_risk"} {
		assert.Equal(t, expected, domain.AssessRisk(createJanuaryDate(readyDay), deadline, &leaseDate), "ready on January %d", readyDay)
	}
}
