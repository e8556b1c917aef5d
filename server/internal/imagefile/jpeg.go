package imagefile

import (
	"bytes"
	"encoding/binary"
	"fmt"
)

const (
	markerPrefix       = 0xFF
	markerFirstRestart = 0xD0
	markerLastRestart  = 0xD7
	markerEndOfImage   = 0xD9
	markerStartOfScan  = 0xDA
	markerEXIFOrXMP    = 0xE1
	markerIPTC         = 0xED

	markerSize        = 2
	segmentHeaderSize = 4

	// Each scan of a progressive JPEG visits every pixel. Encoders write about ten.
	maxScanCount = 100
)

var errTruncated = fmt.Errorf("%w: the file is truncated", ErrInvalid)

// removeJPEGMetadata also drops the bytes after the image, where cameras append previews with EXIF of their own.
func removeJPEGMetadata(content []byte) (cleaned, exif []byte, err error) {
	cleaned = append(make([]byte, 0, len(content)), content[:markerSize]...)
	remaining := content[markerSize:]

	for scanCount := 0; scanCount <= maxScanCount; {
		markerIndex := findMarker(remaining)
		if markerIndex < 0 {
			return nil, nil, errTruncated
		}
		cleaned = append(cleaned, remaining[:markerIndex]...)
		remaining = remaining[markerIndex:]
		if remaining[1] == markerEndOfImage {
			return append(cleaned, remaining[:markerSize]...), exif, nil
		}

		segment, err := readSegment(remaining)
		if err != nil {
			return nil, nil, err
		}
		remaining = remaining[len(segment):]
		switch segment[1] {
		case markerEXIFOrXMP, markerIPTC:
			if block, isEXIF := bytes.CutPrefix(segment[segmentHeaderSize:], []byte("Exif\x00\x00")); isEXIF {
				exif = block
			}
		case markerStartOfScan:
			scanCount++
			fallthrough
		default:
			cleaned = append(cleaned, segment...)
		}
	}
	return nil, nil, fmt.Errorf("%w: the JPEG has more than %d scans", ErrInvalid, maxScanCount)
}

// findMarker returns the index of the next segment or end marker, or -1. It skips entropy-coded data, in which
// 0xFF is followed by a stuffed zero, a fill byte or a restart marker.
func findMarker(data []byte) int {
	for index := range len(data) - 1 {
		next := data[index+1]
		isRestart := next >= markerFirstRestart && next <= markerLastRestart
		if data[index] == markerPrefix && next != 0 && next != markerPrefix && !isRestart {
			return index
		}
	}
	return -1
}

func readSegment(data []byte) ([]byte, error) {
	if len(data) < segmentHeaderSize {
		return nil, errTruncated
	}
	segmentSize := markerSize + int(binary.BigEndian.Uint16(data[markerSize:]))
	if segmentSize < segmentHeaderSize || segmentSize > len(data) {
		return nil, errTruncated
	}
	return data[:segmentSize], nil
}
