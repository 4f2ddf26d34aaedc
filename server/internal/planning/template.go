package planning

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

const maxTemplateCount = 20

var (
	errTemplateNameTaken = apperror.NewInvalidField("name", "template_name_taken", "Another template has this name.")
	errTooManyTemplates  = apperror.New(apperror.Conflict, "too_many_templates", "You can have up to 20 templates.")
	errLastTemplate      = apperror.New(apperror.Conflict, "last_template", "Keep at least one template.")
)

// ListTemplates implements GET /templates.
func (h Handler) ListTemplates(ctx context.Context, _ api.ListTemplatesRequestObject) (api.ListTemplatesResponseObject, error) {
	templates, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]api.Template, error) {
		return loadTemplates(ctx, tx)
	})
	return api.ListTemplates200JSONResponse{Items: templates}, err
}

// CreateTemplate implements POST /templates.
func (h Handler) CreateTemplate(ctx context.Context, request api.CreateTemplateRequestObject) (api.CreateTemplateResponseObject, error) {
	template, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Template, error) {
		otherTemplates, err := tx.LockTemplates(ctx)
		if err != nil {
			return api.Template{}, fmt.Errorf("lock templates: %w", err)
		}
		if len(otherTemplates) >= maxTemplateCount {
			return api.Template{}, errTooManyTemplates
		}
		return saveTemplate(ctx, tx, uuid.New(), *request.Body, otherTemplates)
	})
	return api.CreateTemplate201JSONResponse(template), err
}

// UpdateTemplate implements PUT /templates/{id}.
func (h Handler) UpdateTemplate(ctx context.Context, request api.UpdateTemplateRequestObject) (api.UpdateTemplateResponseObject, error) {
	template, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Template, error) {
		otherTemplates, err := lockOtherTemplates(ctx, tx, request.ID)
		if err != nil {
			return api.Template{}, err
		}
		return saveTemplate(ctx, tx, request.ID, *request.Body, otherTemplates)
	})
	return api.UpdateTemplate200JSONResponse(template), err
}

// DeleteTemplate implements DELETE /templates/{id}.
func (h Handler) DeleteTemplate(ctx context.Context, request api.DeleteTemplateRequestObject) (api.DeleteTemplateResponseObject, error) {
	return api.DeleteTemplate204Response{}, db.Execute(ctx, h.Pool, db.Managers, func(tx *db.Tx) error {
		otherTemplates, err := lockOtherTemplates(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if len(otherTemplates) == 0 {
			return errLastTemplate
		}
		return tx.DeleteTemplate(ctx, request.ID)
	})
}

// loadTemplates returns the organization's templates, the default one first.
func loadTemplates(ctx context.Context, tx *db.Tx) ([]api.Template, error) {
	rows, err := tx.ListTemplateTasks(ctx)
	if err != nil {
		return nil, fmt.Errorf("list template tasks: %w", err)
	}
	var templates []api.Template
	for index, row := range rows {
		if index == 0 || row.ID != rows[index-1].ID {
			templates = append(templates, api.Template{ID: row.ID, Name: row.Name, IsDefault: index == 0})
		}
		template := &templates[len(templates)-1]
		template.Tasks = append(template.Tasks, api.TemplateTask{
			Trade: row.Trade, Scope: row.Scope, WorkingDayOffset: row.WorkingDayOffset,
		})
	}
	return templates, nil
}

// loadTemplate returns the default template when templateID is nil.
func loadTemplate(ctx context.Context, tx *db.Tx, templateID *uuid.UUID) (api.Template, error) {
	templates, err := loadTemplates(ctx, tx)
	if err != nil {
		return api.Template{}, err
	}
	for _, template := range templates {
		if templateID == nil || template.ID == *templateID {
			return template, nil
		}
	}
	return api.Template{}, apperror.ErrNotFound
}

// lockOtherTemplates locks every template, checks that templateID is one of them, and returns the rest.
func lockOtherTemplates(ctx context.Context, tx *db.Tx, templateID uuid.UUID) ([]db.LockTemplatesRow, error) {
	templates, err := tx.LockTemplates(ctx)
	if err != nil {
		return nil, fmt.Errorf("lock templates: %w", err)
	}
	index := slices.IndexFunc(templates, func(template db.LockTemplatesRow) bool { return template.ID == templateID })
	if index < 0 {
		return nil, apperror.ErrNotFound
	}
	return slices.Delete(templates, index, index+1), nil
}

func saveTemplate(
	ctx context.Context, tx *db.Tx, templateID uuid.UUID, input api.TemplateInput, otherTemplates []db.LockTemplatesRow,
) (api.Template, error) {
	name := strings.TrimSpace(input.Name)
	if slices.ContainsFunc(otherTemplates, func(other db.LockTemplatesRow) bool { return strings.EqualFold(other.Name, name) }) {
		return api.Template{}, errTemplateNameTaken
	}
	if err := tx.SaveTemplate(ctx, db.SaveTemplateParams{ID: templateID, Name: name}); err != nil {
		return api.Template{}, fmt.Errorf("save template %s: %w", templateID, err)
	}
	if optional.Get(input.MakeDefault) {
		if err := tx.SetDefaultTemplate(ctx, templateID); err != nil {
			return api.Template{}, fmt.Errorf("set default template %s: %w", templateID, err)
		}
	}
	if err := replaceTemplateTasks(ctx, tx, templateID, normalizeTemplateTasks(input.Tasks)); err != nil {
		return api.Template{}, fmt.Errorf("replace tasks of template %s: %w", templateID, err)
	}
	return loadTemplate(ctx, tx, &templateID)
}

// normalizeTemplateTasks sorts tasks by offset, and appends the inspection that every turn has if it is missing.
func normalizeTemplateTasks(tasks []api.TemplateTask) []api.TemplateTask {
	sorted := slices.SortedStableFunc(slices.Values(tasks), func(a, b api.TemplateTask) int {
		return cmp.Compare(a.WorkingDayOffset, b.WorkingDayOffset)
	})
	if slices.ContainsFunc(sorted, func(task api.TemplateTask) bool { return task.Trade == domain.TradeInspection }) {
		return sorted
	}
	lastOffset := sorted[len(sorted)-1].WorkingDayOffset
	return append(sorted, api.TemplateTask{Trade: domain.TradeInspection, WorkingDayOffset: lastOffset})
}

func replaceTemplateTasks(ctx context.Context, tx *db.Tx, templateID uuid.UUID, tasks []api.TemplateTask) error {
	if err := tx.DeleteTemplateTasks(ctx, templateID); err != nil {
		return err
	}
	for position, task := range tasks {
		err := tx.InsertTemplateTask(ctx, db.InsertTemplateTaskParams{
			TemplateID:       templateID,
			Position:         position,
			Trade:            task.Trade,
			Scope:            strings.TrimSpace(task.Scope),
			WorkingDayOffset: task.WorkingDayOffset,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
