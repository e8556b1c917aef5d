package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/filestore"
)

func (s *Server) GetPhotoFile(ctx context.Context, request api.GetPhotoFileRequestObject) (api.GetPhotoFileResponseObject, error) {
	file, err := s.store.GetPhotoFile(ctx, getActor(ctx), request.ID, request.PhotoID)
	if err != nil {
		return nil, err
	}
	body, err := s.readFile(ctx, file)
	return api.GetPhotoFile200ImageResponse{Body: body, ContentType: file.ContentType}, err
}

func (s *Server) GetSignatureFile(ctx context.Context, request api.GetSignatureFileRequestObject) (api.GetSignatureFileResponseObject, error) {
	file, err := s.store.GetSignatureFile(ctx, getActor(ctx), request.ID, request.SignatureID)
	if err != nil {
		return nil, err
	}
	body, err := s.readFile(ctx, file)
	return api.GetSignatureFile200ImagePngResponse{Body: body}, err
}

func (s *Server) GetRejectedFile(ctx context.Context, request api.GetRejectedFileRequestObject) (api.GetRejectedFileResponseObject, error) {
	file, err := s.store.GetRejectedFile(ctx, getActor(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	body, err := s.readFile(ctx, file)
	return api.GetRejectedFile200ImageResponse{Body: body, ContentType: file.ContentType}, err
}

// readFile reads the whole file before the reply starts. If the store failed midway through a streamed reply,
// a phone would keep the truncated image for good.
func (s *Server) readFile(ctx context.Context, file domain.StoredFile) (io.Reader, error) {
	reader, err := s.files.Get(ctx, file.Key)
	if errors.Is(err, filestore.ErrNotFound) {
		s.logger.Error("the file store lacks a recorded file", "key", file.Key)
		return nil, domain.NewNotFoundError("file")
	}
	if err != nil {
		return nil, newStorageError(err)
	}
	content, err := io.ReadAll(reader)
	if err = errors.Join(err, reader.Close()); err != nil {
		return nil, newStorageError(err)
	}
	return bytes.NewReader(content), nil
}
