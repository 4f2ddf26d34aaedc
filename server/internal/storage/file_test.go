package storage_test

import (
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/storage"
)

func openDirectory(t *testing.T) (*storage.Directory, string) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "photos")
	directory, err := storage.OpenDirectory(path)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, directory.Close()) })
	return directory, path
}

func TestWriteFileReplacesContent(t *testing.T) {
	directory, _ := openDirectory(t)
	require.NoError(t, directory.WriteFile("org/turn/photo.jpg", []byte("first attempt")))

	require.NoError(t, directory.WriteFile("org/turn/photo.jpg", []byte("retry")))

	file, size, err := directory.OpenFile("org/turn/photo.jpg")
	require.NoError(t, err)
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	require.NoError(t, file.Close())
	assert.Equal(t, "retry", string(content))
	assert.Equal(t, int64(5), size)
}

func TestWriteFileStaysInsideDirectory(t *testing.T) {
	directory, path := openDirectory(t)

	require.Error(t, directory.WriteFile("../photo.jpg", []byte("content")))

	assert.NoFileExists(t, filepath.Join(path, "..", "photo.jpg"))
}

func TestTemporaryFileHasNoDirectoryEntry(t *testing.T) {
	directory, path := openDirectory(t)

	file, err := directory.CreateTemporaryFile()
	require.NoError(t, err)

	entries, err := os.ReadDir(path)
	require.NoError(t, err)
	assert.Empty(t, entries)
	require.NoError(t, file.Close())
}
