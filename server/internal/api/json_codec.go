package api

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec is a faster implementation of encoding/json, which would take the largest part of a pull's and of a push's
// time in Go.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

func (jsonCodec) Unmarshal(encoded []byte, value any) error {
	return json.Unmarshal(encoded, value)
}

// The codec is process-wide and unsynchronized, so it is set before any server or test starts.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
