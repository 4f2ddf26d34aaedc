package rentroll

import (
	"archive/zip"
	"encoding/xml"
	"io"
	"slices"
	"strconv"
	"strings"
)

type charsetReader = func(charset string, input io.Reader) (io.Reader, error)

// rowExpansion holds the maxima that bound the memory of one row. excelize returns a row whole, with
// a copy of a shared string for each cell that names it, and another for each @ in the cell's format.
type rowExpansion struct {
	cellCount        int64
	stringBytes      int64
	formatBytes      int64
	placeholderCount int64
}

// checkRowExpansion scans every part, because a workbook may keep a sheet under any name.
func checkRowExpansion(archive *zip.Reader, readCharset charsetReader) error {
	expansion := rowExpansion{cellCount: 1, placeholderCount: 1}
	for _, part := range archive.File {
		content, err := part.Open()
		if err != nil {
			return errUnreadableFile
		}
		decoder := xml.NewDecoder(content)
		decoder.CharsetReader = readCharset
		expansion.measurePart(decoder)
		if err := content.Close(); err != nil {
			return errUnreadableFile
		}
	}
	if expansion.stringBytes*expansion.placeholderCount+expansion.formatBytes > maxCellBytes/expansion.cellCount {
		return errContentTooLarge
	}
	return nil
}

// measurePart stops where the part stops being XML, as excelize does.
func (e *rowExpansion) measurePart(decoder *xml.Decoder) {
	var rowNumber, maxRowNumber int
	var cellCount, stringOffset int64
	var stringDepth int
	for token, err := decoder.RawToken(); err == nil; token, err = decoder.RawToken() {
		if end, isEnd := token.(xml.EndElement); isEnd && end.Name.Local == "si" {
			stringDepth--
			e.stringBytes = max(e.stringBytes, decoder.InputOffset()-stringOffset)
		}
		switch start, _ := token.(xml.StartElement); start.Name.Local {
		case "si":
			if stringDepth++; stringDepth == 1 {
				stringOffset = decoder.InputOffset()
			}
		case "numFmt":
			for _, attribute := range start.Attr {
				e.formatBytes = max(e.formatBytes, int64(len(attribute.Value)))
				e.placeholderCount = max(e.placeholderCount, int64(strings.Count(attribute.Value, "@")))
			}
		case "row":
			// excelize appends a row whose number does not increase to the previous one.
			if rowNumber = getRowNumber(start, rowNumber); rowNumber > maxRowNumber {
				maxRowNumber, cellCount = rowNumber, 0
			}
		case "c":
			cellCount++
			e.cellCount = max(e.cellCount, cellCount)
		}
	}
}

func getRowNumber(element xml.StartElement, previousNumber int) int {
	index := slices.IndexFunc(element.Attr, func(attribute xml.Attr) bool { return attribute.Name.Local == "r" })
	if index >= 0 {
		if number, err := strconv.Atoi(element.Attr[index].Value); err == nil && number != 0 {
			return number
		}
	}
	return previousNumber + 1
}
