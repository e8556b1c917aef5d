package api

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// replyCodec encodes with a faster implementation of encoding/json, because encoding is the largest part of a pull's
// time in Go. Requests are still decoded by the standard library.
type replyCodec struct {
	runtime.StdJSONCodec
}

func (replyCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

// The codec is process-wide and unsynchronized, so it is set before any server or test starts.
func init() {
	runtime.SetJSONCodec(replyCodec{})
}
