package storage

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// OpenFile opens the file key for reading and returns its size.
func (d *Directory) OpenFile(key string) (*os.File, int64, error) {
	file, err := d.root.Open(key)
	if err != nil {
		return nil, 0, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, info.Size(), nil
}

// CreateTemporaryFile returns a file without a name, so that even a crash leaves nothing behind.
func (d *Directory) CreateTemporaryFile() (*os.File, error) {
	name := rand.Text() + ".tmp"
	file, err := d.root.OpenFile(name, os.O_RDWR|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return nil, err
	}
	if err := d.root.Remove(name); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

// WriteFile creates or replaces the file key, and returns once it is on disk. A failure leaves no
// partial file. Callers must not write one key concurrently.
func (d *Directory) WriteFile(key string, content []byte) error {
	if err := d.root.MkdirAll(path.Dir(key), directoryMode); err != nil {
		return fmt.Errorf("create directory of %s: %w", key, err)
	}
	partialKey := key + ".partial"
	err := d.writeAndSync(partialKey, content)
	if err == nil {
		err = d.root.Rename(partialKey, key)
	}
	if err != nil {
		return errors.Join(fmt.Errorf("write %s: %w", key, err), d.RemoveFile(partialKey))
	}
	return d.syncParents(key)
}

// RemoveFile removes the file key, if it exists.
func (d *Directory) RemoveFile(key string) error {
	if err := d.root.Remove(key); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (d *Directory) writeAndSync(key string, content []byte) error {
	file, err := d.root.OpenFile(key, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

// syncParents makes the directory entries that lead to key durable.
func (d *Directory) syncParents(key string) error {
	for name := key; name != "."; {
		name = path.Dir(name)
		directory, err := d.root.Open(name)
		if err != nil {
			return err
		}
		if err := errors.Join(directory.Sync(), directory.Close()); err != nil {
			return fmt.Errorf("sync directory %s: %w", name, err)
		}
	}
	return nil
}
