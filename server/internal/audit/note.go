package audit

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

const retractionWindow = 10 * time.Minute

var errRetractionExpired = apperror.New(
	apperror.Conflict, "retraction_expired", "A note can be deleted only in its first 10 minutes.")

// AddNote implements POST /audit. A closed turn accepts notes too.
func (h Handler) AddNote(ctx context.Context, request api.AddNoteRequestObject) (api.AddNoteResponseObject, error) {
	note := *request.Body
	entry := turnchange.Entry{
		ID:   cmp.Or(optional.Get(note.ID), uuid.New()),
		Kind: domain.AuditNote,
		Code: "note_added",
		Body: strings.TrimSpace(note.Body),
	}
	added, err := db.Write(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.AuditEntry, error) {
		appendNote := appendTaskNote
		if note.TaskID == nil && tx.Actor.Role.IsManager() {
			appendNote = appendTurnNote
		}
		if err := appendNote(ctx, tx, note, entry); err != nil {
			return api.AuditEntry{}, err
		}
		return loadEntry(ctx, tx, entry.ID)
	})
	return api.AddNote201JSONResponse(added), err
}

// RetractNote implements POST /audit/{id}/retraction.
func (h Handler) RetractNote(ctx context.Context, request api.RetractNoteRequestObject) (api.RetractNoteResponseObject, error) {
	retracted, err := db.Write(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.AuditEntry, error) {
		note, err := loadEntry(ctx, tx, request.ID)
		switch {
		case err != nil:
			return api.AuditEntry{}, err
		case note.Kind != domain.AuditNote || !optional.Equal(note.ActorID, &tx.Actor.UserID):
			return api.AuditEntry{}, apperror.ErrForbidden
		case note.Retracted:
			return note, nil
		case tx.Now.Sub(note.CreatedAt) > retractionWindow:
			return api.AuditEntry{}, errRetractionExpired
		}
		note.Retracted = true
		return note, turnchange.Apply(ctx, tx, note.TurnID, func(change *turnchange.Change) (turnchange.Entry, error) {
			task := change.FindTask(optional.Get(note.TaskID))
			return turnchange.Entry{Kind: domain.AuditNoteRetraction, Code: "note_retracted", Task: task, RetractedEntryID: &note.ID}, nil
		})
	})
	return api.RetractNote201JSONResponse(retracted), err
}

func appendTurnNote(ctx context.Context, tx *db.Tx, note api.NewNote, entry turnchange.Entry) error {
	return turnchange.ApplyAsManager(ctx, tx, note.TurnID, func(change *turnchange.Change) (turnchange.Entry, error) {
		change.SetOccurredAt(note.OccurredAt)
		change.NotifyManagers(domain.EventNoteAdded, nil, domain.Params{"body": entry.Body})
		return entry, nil
	})
}

func appendTaskNote(ctx context.Context, tx *db.Tx, note api.NewNote, entry turnchange.Entry) error {
	taskID, err := findNoteTaskID(ctx, tx, note)
	if err != nil {
		return err
	}
	return turnchange.ApplyToTask(ctx, tx, taskID, func(change *turnchange.Change, task *db.Task) (turnchange.Entry, error) {
		if task.TurnID != note.TurnID {
			return turnchange.Entry{}, apperror.ErrNotFound
		}
		recipientIDs, err := listConversationUserIDs(ctx, change, task)
		if err != nil {
			return turnchange.Entry{}, err
		}
		change.SetOccurredAt(note.OccurredAt)
		change.NotifyUsers(recipientIDs, domain.EventNoteAdded, task, domain.Params{"body": entry.Body})
		entry.Task = task
		return entry, nil
	})
}

// findNoteTaskID returns note.TaskID, or else the acting worker's first task of the turn.
func findNoteTaskID(ctx context.Context, tx *db.Tx, note api.NewNote) (uuid.UUID, error) {
	if note.TaskID != nil {
		return *note.TaskID, nil
	}
	ownTasks, err := tx.ListTasksOfTurn(ctx, note.TurnID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("list tasks of turn %s: %w", note.TurnID, err)
	}
	if len(ownTasks) == 0 {
		return uuid.Nil, apperror.ErrNotFound
	}
	return ownTasks[0].ID, nil
}

// listConversationUserIDs returns the task's assignee, the turn's service managers, and every other
// manager who has written on the task.
func listConversationUserIDs(ctx context.Context, change *turnchange.Change, task *db.Task) ([]uuid.UUID, error) {
	earlierNotes, err := change.Tx.ListTaskNotes(ctx, []uuid.UUID{task.ID})
	if err != nil {
		return nil, fmt.Errorf("list notes of task %s: %w", task.ID, err)
	}
	userIDs := change.ListServiceManagerIDs()
	if task.AssigneeID != nil {
		userIDs = append(userIDs, *task.AssigneeID)
	}
	managerIDs := change.ListManagerIDs()
	for _, note := range earlierNotes {
		if slices.Contains(managerIDs, *note.ActorID) {
			userIDs = append(userIDs, *note.ActorID)
		}
	}
	return userIDs, nil
}
