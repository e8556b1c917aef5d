package imagefile_test

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"slices"
	"strings"
	"testing"

	"fielddispatch/internal/imagefile"
	"fielddispatch/internal/imagefile/imagetest"
)

func sanitizeContent(t *testing.T, content []byte) imagefile.File {
	t.Helper()
	file, err := imagefile.Sanitize(t.Context(), content)
	if err != nil {
		t.Fatal(err)
	}
	return file
}

func TestSanitizeKeepsAnImageWithoutMetadataUnchanged(t *testing.T) {
	contentsByType := map[string][]byte{
		imagefile.ContentTypeJPEG: imagetest.CreateJPEG(t, 64, 32),
		imagefile.ContentTypePNG:  imagetest.CreatePNG(t, 64, 32),
	}
	for contentType, content := range contentsByType {
		t.Run(contentType, func(t *testing.T) {
			file := sanitizeContent(t, content)

			if file.ContentType != contentType || !bytes.Equal(file.Content, content) {
				t.Errorf("result is %d bytes of %s, expected the %d input bytes", len(file.Content), file.ContentType, len(content))
			}
		})
	}
}

func TestSanitizeRemovesMetadataWithoutReencoding(t *testing.T) {
	jpegContent, pngContent := imagetest.CreateJPEG(t, 64, 32), imagetest.CreatePNG(t, 64, 32)
	exif := imagetest.CreateEXIF(1)
	testCases := map[string]struct{ input, expected []byte }{
		"JPEG EXIF":             {imagetest.InsertJPEGEXIF(jpegContent, exif), jpegContent},
		"JPEG malformed EXIF":   {imagetest.InsertJPEGEXIF(jpegContent, []byte("II\x2a\x00\xff\xff\xff\xff")), jpegContent},
		"JPEG appended preview": {slices.Concat(jpegContent, imagetest.InsertJPEGEXIF(jpegContent, exif)), jpegContent},
		"PNG EXIF":              {imagetest.InsertPNGChunk(pngContent, "eXIf", exif), pngContent},
		"PNG text":              {imagetest.InsertPNGChunk(pngContent, "iTXt", []byte(imagetest.LocationText)), pngContent},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			if file := sanitizeContent(t, testCase.input); !bytes.Equal(file.Content, testCase.expected) {
				t.Errorf("result has %d bytes, expected the %d without metadata", len(file.Content), len(testCase.expected))
			}
		})
	}
}

func TestSanitizeMakesEachOrientationUpright(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	expectedByOrientation := map[byte]struct{ size, whitePoint image.Point }{
		2: {landscape, image.Pt(60, 4)},
		3: {landscape, image.Pt(60, 28)},
		4: {landscape, image.Pt(4, 28)},
		5: {portrait, image.Pt(4, 4)},
		6: {portrait, image.Pt(28, 4)},
		7: {portrait, image.Pt(28, 60)},
		8: {portrait, image.Pt(4, 60)},
	}
	for orientation, expected := range expectedByOrientation {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			content := imagetest.InsertJPEGEXIF(imagetest.CreateJPEG(t, 64, 32), imagetest.CreateEXIF(orientation))

			picture, _, err := image.Decode(bytes.NewReader(sanitizeContent(t, content).Content))
			if err != nil {
				t.Fatal(err)
			}

			if size := picture.Bounds().Size(); size != expected.size {
				t.Errorf("size = %v, expected %v", size, expected.size)
			}
			if red, _, _, _ := picture.At(expected.whitePoint.X, expected.whitePoint.Y).RGBA(); red < 0xF000 {
				t.Errorf("red at %v = %#x, expected white", expected.whitePoint, red)
			}
		})
	}
}

func TestSanitizeRefusesInvalidContent(t *testing.T) {
	jpegContent, pngContent := imagetest.CreateJPEG(t, 64, 32), imagetest.CreatePNG(t, 64, 32)
	emptyScans := bytes.Repeat([]byte{0xFF, 0xDA, 0, 2}, 100)
	testCases := map[string]struct {
		content         []byte
		expectedMessage string
	}{
		"empty file":         {nil, "not a JPEG or PNG"},
		"SVG":                {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), "not a JPEG or PNG"},
		"truncated JPEG":     {jpegContent[:len(jpegContent)-10], "truncated"},
		"truncated PNG":      {pngContent[:len(pngContent)-20], "truncated"},
		"PNG without pixels": {imagetest.CreatePNGHeader(8, 8), "png"},
		"decompression bomb": {imagetest.CreatePNGHeader(50_000, 50_000), "40 megapixels"},
		"one row too many":   {imagetest.CreatePNGHeader(8000, 5001), "40 megapixels"},
		"too many scans":     {slices.Concat(jpegContent[:len(jpegContent)-2], emptyScans, []byte{0xFF, 0xD9}), "100 scans"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := imagefile.Sanitize(t.Context(), testCase.content)

			if !errors.Is(err, imagefile.ErrInvalid) || !strings.Contains(err.Error(), testCase.expectedMessage) {
				t.Errorf("error = %v, expected ErrInvalid with %q", err, testCase.expectedMessage)
			}
		})
	}
}

func FuzzSanitizeReturnsAStableImageOrErrInvalid(f *testing.F) {
	f.Add(imagetest.InsertJPEGEXIF(imagetest.CreateJPEG(f, 8, 4), imagetest.CreateEXIF(6)))
	f.Add(imagetest.InsertPNGChunk(imagetest.CreatePNG(f, 8, 4), "eXIf", imagetest.CreateEXIF(3)))

	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := imagefile.Sanitize(t.Context(), content)
		if errors.Is(err, imagefile.ErrInvalid) {
			return
		}
		if err != nil {
			t.Fatal(err)
		}
		if again := sanitizeContent(t, file.Content); !bytes.Equal(again.Content, file.Content) {
			t.Error("a second Sanitize changed the content")
		}
	})
}
