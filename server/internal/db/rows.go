package db

import "slices"

// ConvertRows applies convert to each row. The result is never nil, so it encodes as a JSON array.
func ConvertRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// GroupRows groups rows by getKey and keeps their order within each group. A group of adjacent rows
// shares its memory with rows.
func GroupRows[Row any, Key comparable](rows []Row, getKey func(Row) Key) map[Key][]Row {
	groups := map[Key][]Row{}
	for start, end := 0, 0; start < len(rows); start = end {
		key := getKey(rows[start])
		for end < len(rows) && getKey(rows[end]) == key {
			end++
		}
		if group, ok := groups[key]; ok {
			groups[key] = append(group, rows[start:end]...)
		} else {
			groups[key] = slices.Clip(rows[start:end])
		}
	}
	return groups
}
