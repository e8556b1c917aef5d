package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"os"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// basemapResponse serves a file with support for Range and conditional requests, and closes it.
type basemapResponse struct {
	request *http.Request
	file    *os.File
}

func (r basemapResponse) VisitGetBasemapResponse(w http.ResponseWriter) error {
	defer r.file.Close()
	info, err := r.file.Stat()
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "application/octet-stream")
	w.Header().Set("Cache-Control", "private, max-age=3600")
	// The PMTiles client compares this across its range requests to notice a replaced file.
	w.Header().Set("ETag", fmt.Sprintf(`"%x-%x"`, info.ModTime().UnixNano(), info.Size()))
	http.ServeContent(w, r.request, "", info.ModTime(), r.file)
	return nil
}

func (s *Server) GetBasemap(ctx context.Context, _ api.GetBasemapRequestObject) (api.GetBasemapResponseObject, error) {
	if s.options.BasemapFile == "" {
		return nil, domain.NewNotFoundError("basemap")
	}
	file, err := os.Open(s.options.BasemapFile)
	if err != nil {
		return nil, fmt.Errorf("open BASEMAP_FILE: %w", err)
	}
	return basemapResponse{request: getExchange(ctx).request, file: file}, nil
}
