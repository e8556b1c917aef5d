// Package imagetest builds image files for tests.
package imagetest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"
)

// LocationText is the text that CreateEXIF stores in place of GPS coordinates.
const LocationText = "GPS 34.0901N 118.4065W"

// pngHeaderEnd is the offset after the PNG signature and the IHDR chunk.
const pngHeaderEnd = 33

// createPicture returns a black image whose top left quarter is white.
func createPicture(width, height int) image.Image {
	picture := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(picture, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	return picture
}

// CreateJPEG returns a black JPEG whose top left quarter is white.
func CreateJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	if err := jpeg.Encode(&content, createPicture(width, height), nil); err != nil {
		t.Fatal(err)
	}
	return content.Bytes()
}

// CreatePNG returns a black PNG whose top left quarter is white.
func CreatePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	if err := png.Encode(&content, createPicture(width, height)); err != nil {
		t.Fatal(err)
	}
	return content.Bytes()
}

// CreatePNGHeader returns a PNG that declares a size and has no pixel data.
func CreatePNGHeader(width, height uint32) []byte {
	size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n"), createChunk("IHDR", append(size, 8, 0, 0, 0, 0)), createChunk("IEND", nil))
}

// CreateEXIF returns a big-endian EXIF block with orientation and LocationText.
func CreateEXIF(orientation byte) []byte {
	header := []byte("MM\x00\x2a\x00\x00\x00\x08\x00\x01")
	entry := []byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}
	return slices.Concat(header, entry, []byte{0, 0, 0, 0}, []byte(LocationText))
}

// InsertJPEGEXIF returns content with exif as its first segment.
func InsertJPEGEXIF(content, exif []byte) []byte {
	payload := append([]byte("Exif\x00\x00"), exif...)
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], header, payload, content[2:])
}

// InsertPNGChunk returns content with a chunk after its header.
func InsertPNGChunk(content []byte, chunkType string, data []byte) []byte {
	return slices.Concat(content[:pngHeaderEnd], createChunk(chunkType, data), content[pngHeaderEnd:])
}

func createChunk(chunkType string, data []byte) []byte {
	body := append([]byte(chunkType), data...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(data))), body...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}
