package domain

// Params holds the values of an audit entry or a notification. People appear as user ids, never names.
type Params = map[string]any

// AuditKind groups audit entries.
type AuditKind string

// The kinds of audit entry.
const (
	AuditNote           AuditKind = "note"
	AuditNoteRetraction AuditKind = "note_retraction"
	AuditStageChange    AuditKind = "stage_change"
	AuditTaskStatus     AuditKind = "task_status"
	AuditBlocker        AuditKind = "blocker"
	AuditScheduleEdit   AuditKind = "schedule_edit"
	AuditWalk           AuditKind = "walk"
	AuditPunchItem      AuditKind = "punch_item"
)

// NotificationEvent names what a notification reports.
type NotificationEvent string

// The notification events. One about a task has the params trade, due_date and status.
// The param body is the note or reason that the actor typed.
const (
	EventTaskAssigned             NotificationEvent = "task_assigned"
	EventTaskUnassigned           NotificationEvent = "task_unassigned"
	EventTaskStatusChanged        NotificationEvent = "task_status_changed"
	EventTaskDeclined             NotificationEvent = "task_declined"
	EventTaskReopened             NotificationEvent = "task_reopened"
	EventTaskWithdrawn            NotificationEvent = "task_withdrawn"
	EventTaskRescheduled          NotificationEvent = "task_rescheduled"
	EventTaskReminder             NotificationEvent = "task_reminder"
	EventPredecessorTasksFinished NotificationEvent = "predecessor_tasks_finished"
	EventInspectionFailed         NotificationEvent = "inspection_failed"
	EventPunchItemsAdded          NotificationEvent = "punch_items_added"
	EventNoteAdded                NotificationEvent = "note_added"
	EventBlockerSet               NotificationEvent = "blocker_set"
	EventBlockerCleared           NotificationEvent = "blocker_cleared"
	EventTurnRescheduled          NotificationEvent = "turn_rescheduled"
	EventTurnCancelled            NotificationEvent = "turn_cancelled"
	EventTurnReady                NotificationEvent = "turn_ready"
)
