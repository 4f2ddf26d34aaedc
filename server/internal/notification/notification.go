// Package notification serves the inbox and sends the e-mail about make-ready work.
package notification

import (
	"context"
	"fmt"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/paging"
)

const pageSize = 50

// Handler serves the notification operations. Row-level security limits each to the caller's own rows.
type Handler struct {
	Pool *db.Pool
}

// ListNotifications implements GET /notifications.
func (h Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	upperBound, err := paging.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	list, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.NotificationList, error) {
		rows, err := tx.ListNotifications(ctx, db.ListNotificationsParams{BeforeSequenceNumber: upperBound, RowLimit: pageSize + 1})
		if err != nil {
			return api.NotificationList{}, fmt.Errorf("list notifications before %d: %w", upperBound, err)
		}
		unreadCount, err := tx.CountUnreadNotifications(ctx)
		if err != nil {
			return api.NotificationList{}, fmt.Errorf("count unread notifications: %w", err)
		}
		page, nextCursor := paging.SplitPage(rows, pageSize, func(row db.ListNotificationsRow) int64 {
			return row.Notification.SequenceNumber
		})
		return api.NotificationList{
			Items: db.ConvertRows(page, convertNotification), NextCursor: nextCursor, UnreadCount: unreadCount,
		}, nil
	})
	return api.ListNotifications200JSONResponse(list), err
}

// MarkNotificationRead implements POST /notifications/{id}/read.
func (h Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, db.Execute(ctx, h.Pool, db.Members.AllowLapsedPlan(), func(tx *db.Tx) error {
		_, err := tx.MarkNotificationRead(ctx, request.ID)
		return err
	})
}

// MarkAllNotificationsRead implements POST /notifications/read.
func (h Handler) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, db.Execute(ctx, h.Pool, db.Members.AllowLapsedPlan(), func(tx *db.Tx) error {
		return tx.MarkAllNotificationsRead(ctx)
	})
}

func convertNotification(row db.ListNotificationsRow) api.Notification {
	notification := row.Notification
	return api.Notification{
		ID:           notification.ID,
		Event:        notification.Event,
		TurnID:       notification.TurnID,
		TaskID:       notification.TaskID,
		ActorID:      notification.ActorID,
		ActorName:    row.ActorName,
		Params:       notification.Params,
		UnitNumber:   notification.UnitNumber,
		PropertyName: notification.PropertyName,
		TimeZone:     notification.TimeZone,
		Read:         notification.Read,
		CreatedAt:    notification.CreatedAt,
		CreatedDate:  row.CreatedDate,
		Today:        row.Today,
	}
}
