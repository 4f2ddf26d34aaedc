package rentroll

import (
	"archive/zip"
	"bytes"
	"errors"
	"iter"
	"strings"

	"github.com/xuri/excelize/v2"

	"turnstead/internal/optional"
)

const (
	maxUnzippedBytes = 100 << 20
	// maxSharedPartBytes bounds the parts that excelize decodes whole, such as styles and shared strings.
	maxSharedPartBytes = 16 << 20
	// maxCellBytes bounds the expanded cells. Empty cells and repeated strings take almost no space in the file.
	maxCellBytes = 64 << 20
)

// workbook counts the bytes of the cells that were read from any of its sheets.
type workbook struct {
	file          *excelize.File
	cellByteCount int
}

func readWorkbook(content []byte, chosenColumns Columns) (report Report, err error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return Report{}, errUnreadableFile
	}
	if err := checkUnzippedSize(archive); err != nil {
		return Report{}, err
	}
	// With equal limits, excelize writes no sheet, and so no resident's name, to a temporary file.
	options := excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes}
	file, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return Report{}, errUnreadableFile
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	if err := checkRowExpansion(archive, file.CharsetReader); err != nil {
		return Report{}, err
	}

	sheets := (&workbook{file: file}).listVisibleSheets()
	properties, err := file.GetWorkbookProps()
	if err != nil || len(sheets) == 0 {
		return Report{}, errUnreadableFile
	}
	return readSheets(sheets, chosenColumns, optional.Get(properties.Date1904))
}

// checkUnzippedSize can trust the declared sizes, because archive/zip refuses to read past them.
func checkUnzippedSize(archive *zip.Reader) error {
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range archive.File {
		isWorksheet := strings.HasPrefix(part.Name, "xl/worksheets/")
		if part.UncompressedSize64 > remainingBytes || (!isWorksheet && part.UncompressedSize64 > maxSharedPartBytes) {
			return errContentTooLarge
		}
		remainingBytes -= part.UncompressedSize64
	}
	return nil
}

func (w *workbook) listVisibleSheets() []sheet {
	var sheets []sheet
	for _, name := range w.file.GetSheetList() {
		if isVisible, err := w.file.GetSheetVisible(name); isVisible || err != nil {
			sheets = append(sheets, sheet{name: name, rows: w.iterateRows(name)})
		}
	}
	if len(sheets) == 1 {
		sheets[0].name = ""
	}
	return sheets
}

func (w *workbook) iterateRows(sheetName string) iter.Seq2[row, error] {
	return func(yield func(row, error) bool) {
		if err := w.visitRows(sheetName, func(current row) bool { return yield(current, nil) }); err != nil {
			yield(row{}, err)
		}
	}
}

// visitRows reads each row twice. Amounts and dates need the stored value, because a format may hide
// cents or the year. A unit number needs the displayed value, because a format may add leading zeros.
func (w *workbook) visitRows(sheetName string, visit func(row) bool) error {
	rawRows, rawErr := w.file.Rows(sheetName)
	formattedRows, formattedErr := w.file.Rows(sheetName)
	if rawErr != nil || formattedErr != nil {
		return errUnreadableFile
	}
	for rowNumber := 1; rawRows.Next() && formattedRows.Next(); rowNumber++ {
		cells, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
		formattedCells, formattedErr := formattedRows.Columns()
		if rawErr != nil || formattedErr != nil {
			return errUnreadableFile
		}
		for _, cell := range cells {
			w.cellByteCount += len(cell) + 1
		}
		if w.cellByteCount > maxCellBytes {
			return errContentTooLarge
		}
		current := newRow(rowNumber, cells)
		current.formattedCells = formattedCells
		if len(current.cells) > 0 && !visit(current) {
			break
		}
	}
	if errors.Join(rawRows.Close(), formattedRows.Close()) != nil {
		return errUnreadableFile
	}
	return nil
}
