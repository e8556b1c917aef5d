// Package imagefile validates uploaded images by their content and removes the metadata that can hold a location.
package imagefile

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"

	"golang.org/x/sync/semaphore"
)

// Content types of the supported formats.
const (
	ContentTypeJPEG = "image/jpeg"
	ContentTypePNG  = "image/png"
)

// Limits of an upload.
const (
	MaxByteCount  = 10 << 20
	MaxPixelCount = 40_000_000
)

const jpegQuality = 90

// ErrInvalid is wrapped by every error that the content itself causes.
var ErrInvalid = errors.New("invalid image")

// decodedPixels bounds the pixels that all concurrent uploads hold in memory.
var decodedPixels = semaphore.NewWeighted(MaxPixelCount)

// File is a validated image.
type File struct {
	ContentType string
	Content     []byte
}

type format struct {
	contentType string
	// removeMetadata returns the content without metadata, and the removed EXIF block in TIFF format, if any.
	removeMetadata func(content []byte) (cleaned, exif []byte, err error)
	encode         func(io.Writer, image.Image) error
}

var formatsByName = map[string]format{
	"jpeg": {ContentTypeJPEG, removeJPEGMetadata, encodeJPEG},
	"png":  {ContentTypePNG, removePNGMetadata, png.Encode},
}

func encodeJPEG(w io.Writer, picture image.Image) error {
	return jpeg.Encode(w, picture, &jpeg.Options{Quality: jpegQuality})
}

// Sanitize checks that content is a complete JPEG or PNG within MaxPixelCount, and returns it upright and without
// EXIF, XMP or IPTC metadata. The pixels are re-encoded only if the EXIF orientation requires it.
func Sanitize(ctx context.Context, content []byte) (File, error) {
	imageFormat, pixelCount, err := readHeader(content)
	if err != nil {
		return File{}, err
	}
	cleaned, exif, err := imageFormat.removeMetadata(content)
	if err != nil {
		return File{}, err
	}

	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return File{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer decodedPixels.Release(pixelCount)

	picture, _, err := image.Decode(bytes.NewReader(cleaned))
	if err != nil {
		return File{}, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	if transform, isNeeded := transformsByOrientation[readOrientation(exif)]; isNeeded {
		var upright bytes.Buffer
		if err := imageFormat.encode(&upright, transform.apply(picture)); err != nil {
			return File{}, fmt.Errorf("encode upright image: %w", err)
		}
		cleaned = upright.Bytes()
	}
	return File{ContentType: imageFormat.contentType, Content: cleaned}, nil
}

// readHeader decodes no pixels, so it refuses a decompression bomb before anything is allocated for it.
func readHeader(content []byte) (format, int64, error) {
	config, formatName, err := image.DecodeConfig(bytes.NewReader(content))
	imageFormat, isSupported := formatsByName[formatName]
	if err != nil || !isSupported {
		return format{}, 0, fmt.Errorf("%w: the content is not a JPEG or PNG", ErrInvalid)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount < 1 || pixelCount > MaxPixelCount {
		return format{}, 0, fmt.Errorf("%w: the size is %d x %d pixels, and must be from 1 pixel to %d megapixels",
			ErrInvalid, config.Width, config.Height, MaxPixelCount/1_000_000)
	}
	return imageFormat, pixelCount, nil
}
