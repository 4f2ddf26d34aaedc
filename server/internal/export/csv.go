package export

import (
	"cmp"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"slices"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var errDateRange = apperror.NewInvalidField("to", "invalid_date_range", "The last day must be on or after the first day.")

// table is a CSV file whose records have yet to be loaded.
type table struct {
	// columns holds keys of the "columns" labels.
	columns []string
	batches []batchLoader
}

// batchLoader loads some of a table's records. Each runs in a transaction of its own, so an export holds
// one batch in memory and no database connection while a slow client reads.
type batchLoader func(tx *db.Tx) ([][]string, error)

// DownloadExport implements GET /exports/{kind}.
func (h Handler) DownloadExport(ctx context.Context, request api.DownloadExportRequestObject) (api.DownloadExportResponseObject, error) {
	filter := request.Params
	if filter.From != nil && filter.To != nil && filter.To.Before(filter.From.Time) {
		return nil, errDateRange
	}
	labels, err := loadLabels(cmp.Or(optional.Get(filter.Language), "en"))
	if err != nil {
		return nil, err
	}
	content, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (table, error) {
		if !slices.Contains(listKinds(tx.Actor), request.Kind) {
			return table{}, apperror.ErrForbidden
		}
		if request.Kind == api.ExportKindUnits {
			return planUnitTable(ctx, tx, filter.PropertyID, labels)
		}
		return planTurnTable(ctx, tx, turnRecordTypes[request.Kind], filter, labels)
	})
	if err != nil {
		return nil, fmt.Errorf("plan export of %s: %w", request.Kind, err)
	}
	return newAttachment(ctx, string(request.Kind)+".csv", "text/csv; charset=utf-8", func(output io.Writer) error {
		return h.writeTable(ctx, output, content, labels)
	}), nil
}

func (h Handler) writeTable(ctx context.Context, output io.Writer, content table, labels labelCatalog) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	header := db.ConvertRows(content.columns, func(column string) string { return labels.getLabel("columns", column) })
	if err := writer.WriteAll([][]string{header}); err != nil {
		return err
	}
	for index, loadBatch := range content.batches {
		records, err := db.Read(ctx, h.Pool, db.Members, loadBatch)
		if err != nil {
			return fmt.Errorf("load batch %d of %d: %w", index+1, len(content.batches), err)
		}
		for _, record := range records {
			for columnIndex, cell := range record {
				if content.columns[columnIndex] == "unit" {
					cell = escapeUnitNumber(cell)
				}
				record[columnIndex] = escapeFormula(cell)
			}
		}
		if err := writer.WriteAll(records); err != nil {
			return err
		}
	}
	return nil
}
