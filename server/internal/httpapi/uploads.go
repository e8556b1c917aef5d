package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"path"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/imagefile"
)

func (s *Server) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	form, err := readUploadForm(request.Body, domain.UploadKindPhoto, request.ID)
	if err != nil {
		return nil, err
	}
	var photo api.Photo
	if form.File, err = s.storeImage(ctx, form); err == nil {
		photo, err = s.store.SavePhoto(ctx, getActor(ctx), form.Upload)
	}
	return api.UploadPhoto201JSONResponse(photo), s.keepIfRejected(ctx, form.Upload, err)
}

func (s *Server) UploadSignature(ctx context.Context, request api.UploadSignatureRequestObject) (api.UploadSignatureResponseObject, error) {
	form, err := readUploadForm(request.Body, domain.UploadKindSignature, request.ID)
	if err != nil {
		return nil, err
	}
	var signature api.Signature
	if form.File, err = s.storeImage(ctx, form); err == nil {
		signature, err = s.store.SaveSignature(ctx, getActor(ctx), form.Upload)
	}
	return api.UploadSignature201JSONResponse(signature), s.keepIfRejected(ctx, form.Upload, err)
}

// storeImage validates form and stores its image. It runs before the transaction, so that no job is locked while
// the file store is slow, and no record refers to a file that was never stored.
func (s *Server) storeImage(ctx context.Context, form uploadForm) (*domain.StoredFile, error) {
	if err := form.Validate(); err != nil {
		return nil, err
	}
	image, err := imagefile.Sanitize(ctx, form.content)
	if errors.Is(err, imagefile.ErrInvalid) {
		return nil, domain.NewFieldError("file", "is an %v", err)
	}
	if err != nil {
		return nil, err
	}
	if form.Kind == domain.UploadKindSignature && image.ContentType != imagefile.ContentTypePNG {
		return nil, domain.NewFieldError("file", "must be a PNG")
	}

	// The key has the content's hash, so a replay with other content cannot replace a stored file.
	key := fmt.Sprintf("%s/%s/%x.%s", getActor(ctx).OrgID, form.JobID, sha256.Sum256(image.Content), path.Base(image.ContentType))
	if err := s.files.Put(ctx, key, image.ContentType, bytes.NewReader(image.Content)); err != nil {
		return nil, newStorageError(err)
	}
	return &domain.StoredFile{Key: key, ContentType: image.ContentType}, nil
}

// keepIfRejected records upload as a rejected change if uploadErr is final for the phone, and returns the error to send.
func (s *Server) keepIfRejected(ctx context.Context, upload domain.Upload, uploadErr error) error {
	for _, code := range []domain.Code{domain.CodeInvalid, domain.CodeNotFound, domain.CodePhotoLimit} {
		if !domain.HasCode(uploadErr, code) {
			continue
		}
		if err := s.store.RejectUpload(ctx, getActor(ctx), upload, api.RejectionReason(code)); err != nil {
			return err
		}
	}
	return uploadErr
}

func newStorageError(cause error) error {
	return &domain.Error{Code: domain.CodeUnavailable, Message: "file storage is unavailable", Cause: cause}
}
