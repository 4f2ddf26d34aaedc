package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"turnstead/internal/apperror"
)

const (
	maxSourcePixelCount = 25_000_000
	maxSourceSidePixels = 12_000
	maxDecoderCount     = 4
	photoSidePixels     = 2048
	thumbnailSidePixels = 512
	jpegQuality         = 85
)

var (
	errInvalidImage  = apperror.NewInvalidField("file", "invalid_image", "The file is not a JPEG or PNG image.")
	errImageTooLarge = apperror.NewInvalidField(
		"file", "image_too_large", "The image is over 25 megapixels or 12,000 pixels on a side.")
)

// processedImage holds two upright JPEG files without metadata.
type processedImage struct {
	size      image.Point
	file      []byte
	thumbnail []byte
}

// imageProcessor bounds memory by the number of pixels that are decoded at once: those of one
// image of the largest size, or of maxDecoderCount smaller ones.
type imageProcessor struct {
	decodedPixels *semaphore.Weighted
}

func newImageProcessor() imageProcessor {
	return imageProcessor{decodedPixels: semaphore.NewWeighted(maxSourcePixelCount)}
}

func (p imageProcessor) processImage(ctx context.Context, source io.ReaderAt) (processedImage, error) {
	pixelCount, err := countPixels(source)
	if err != nil {
		return processedImage{}, err
	}
	weight := int64(max(pixelCount, maxSourcePixelCount/maxDecoderCount))
	if err := p.decodedPixels.Acquire(ctx, weight); err != nil {
		return processedImage{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer p.decodedPixels.Release(weight)

	original, err := imaging.Decode(newSourceReader(source), imaging.AutoOrientation(true))
	if err != nil {
		return processedImage{}, errInvalidImage
	}
	resized := original
	// Fit copies even an image that fits already, as the app's photos do.
	if size := original.Bounds().Size(); max(size.X, size.Y) > photoSidePixels {
		resized = imaging.Fit(original, photoSidePixels, photoSidePixels, imaging.CatmullRom)
	}
	file, err := encodeJPEG(resized)
	if err != nil {
		return processedImage{}, err
	}
	thumbnail, err := encodeJPEG(imaging.Fit(resized, thumbnailSidePixels, thumbnailSidePixels, imaging.Linear))
	return processedImage{size: resized.Bounds().Size(), file: file, thumbnail: thumbnail}, err
}

// countPixels checks the format and the dimensions from the header alone. It names the two decoders,
// because imaging registers others, and its TIFF decoder can panic.
func countPixels(source io.ReaderAt) (int, error) {
	config, err := jpeg.DecodeConfig(newSourceReader(source))
	if err != nil {
		config, err = png.DecodeConfig(newSourceReader(source))
	}
	if err != nil || min(config.Width, config.Height) < 1 {
		return 0, errInvalidImage
	}
	if max(config.Width, config.Height) > maxSourceSidePixels || config.Width*config.Height > maxSourcePixelCount {
		return 0, errImageTooLarge
	}
	return config.Width * config.Height, nil
}

func newSourceReader(source io.ReaderAt) io.Reader {
	return io.NewSectionReader(source, 0, maxFileBytes)
}

// removeTransparency draws source on white, since JPEG would turn its transparent pixels black.
func removeTransparency(source image.Image) image.Image {
	if _, hasNoAlpha := source.(*image.YCbCr); hasNoAlpha {
		return source
	}
	opaque := image.NewRGBA(source.Bounds())
	draw.Draw(opaque, opaque.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Rect, source, opaque.Rect.Min, draw.Over)
	return opaque
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, removeTransparency(source), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG of size %v: %w", source.Bounds().Size(), err)
	}
	return buffer.Bytes(), nil
}
