package db

// ConvertRows applies convert to each row. The result is never nil, so it encodes as a JSON array.
func ConvertRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// GroupRows groups rows by getKey and keeps their order within each group.
func GroupRows[Row any, Key comparable](rows []Row, getKey func(Row) Key) map[Key][]Row {
	groups := map[Key][]Row{}
	for _, row := range rows {
		key := getKey(row)
		groups[key] = append(groups[key], row)
	}
	return groups
}
