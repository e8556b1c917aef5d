package imagefile

import "encoding/binary"

const (
	pngSignatureSize  = 8
	chunkLengthSize   = 4
	chunkHeaderSize   = 8
	chunkChecksumSize = 4
)

// removePNGMetadata drops the text chunks too, since they carry XMP.
func removePNGMetadata(content []byte) (cleaned, exif []byte, err error) {
	cleaned = append(make([]byte, 0, len(content)), content[:pngSignatureSize]...)
	remaining := content[pngSignatureSize:]

	for len(remaining) >= chunkHeaderSize {
		chunkSize := chunkHeaderSize + int64(binary.BigEndian.Uint32(remaining)) + chunkChecksumSize
		if chunkSize > int64(len(remaining)) {
			break
		}
		chunk := remaining[:chunkSize]
		remaining = remaining[chunkSize:]

		switch string(chunk[chunkLengthSize:chunkHeaderSize]) {
		case "IEND":
			return append(cleaned, chunk...), exif, nil
		case "eXIf":
			exif = chunk[chunkHeaderSize : chunkSize-chunkChecksumSize]
		case "tEXt", "zTXt", "iTXt":
		default:
			cleaned = append(cleaned, chunk...)
		}
	}
	return nil, nil, errTruncated
}
