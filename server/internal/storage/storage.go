// Package storage keeps files in a directory that server instances share.
package storage

import (
	"fmt"
	"os"
)

// Directory confines file access to one directory tree.
type Directory struct {
	root *os.Root
}

// OpenDirectory opens path, creating it if it is missing.
func OpenDirectory(path string) (*Directory, error) {
	if err := os.MkdirAll(path, directoryMode); err != nil {
		return nil, fmt.Errorf("create directory %s: %w", path, err)
	}
	root, err := os.OpenRoot(path)
	if err != nil {
		return nil, fmt.Errorf("open directory %s: %w", path, err)
	}
	return &Directory{root: root}, nil
}

// Close releases the directory.
func (d *Directory) Close() error {
	return d.root.Close()
}
