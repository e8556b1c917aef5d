package imagefile

import (
	"encoding/binary"
	"image"
	"image/draw"
)

const (
	orientationUpright = 1
	orientationTag     = 0x0112

	tiffHeaderSize      = 8
	tiffEntryCountSize  = 2
	tiffEntrySize       = 12
	tiffEntryValueIndex = 8
)

// pixelTransform flips an image's axes and then transposes it.
type pixelTransform struct {
	flipsX, flipsY, transposes bool
}

// transformsByOrientation holds the transform that makes each EXIF orientation upright.
var transformsByOrientation = map[uint16]pixelTransform{
	2: {flipsX: true},
	3: {flipsX: true, flipsY: true},
	4: {flipsY: true},
	5: {transposes: true},
	6: {flipsY: true, transposes: true},
	7: {flipsX: true, flipsY: true, transposes: true},
	8: {flipsX: true, transposes: true},
}

func (t pixelTransform) apply(picture image.Image) image.Image {
	width, height := picture.Bounds().Dx(), picture.Bounds().Dy()
	resultBounds := image.Rect(0, 0, width, height)
	if t.transposes {
		resultBounds = image.Rect(0, 0, height, width)
	}
	result := image.NewRGBA(resultBounds)

	// Converting a row at a time uses draw's fast paths without a second full-size copy.
	row := image.NewRGBA(image.Rect(0, 0, width, 1))
	for y := range height {
		draw.Draw(row, row.Rect, picture, picture.Bounds().Min.Add(image.Pt(0, y)), draw.Src)
		for x := range width {
			resultX, resultY := t.mapPoint(x, y, width, height)
			result.SetRGBA(resultX, resultY, row.RGBAAt(x, 0))
		}
	}
	return result
}

func (t pixelTransform) mapPoint(x, y, width, height int) (resultX, resultY int) {
	if t.flipsX {
		x = width - 1 - x
	}
	if t.flipsY {
		y = height - 1 - y
	}
	if t.transposes {
		return y, x
	}
	return x, y
}

// readOrientation returns the orientation tag of an EXIF block, or orientationUpright if it is absent or malformed.
func readOrientation(exif []byte) uint16 {
	if len(exif) < tiffHeaderSize {
		return orientationUpright
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if exif[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(exif[4:]))
	if directoryOffset+tiffEntryCountSize > int64(len(exif)) {
		return orientationUpright
	}

	entries := exif[directoryOffset+tiffEntryCountSize:]
	entryCount := min(int(byteOrder.Uint16(exif[directoryOffset:])), len(entries)/tiffEntrySize)
	for index := range entryCount {
		if entry := entries[index*tiffEntrySize:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[tiffEntryValueIndex:])
		}
	}
	return orientationUpright
}
