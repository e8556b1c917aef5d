package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"slices"

	"github.com/google/uuid"

	"fielddispatch/internal/domain"
	"fielddispatch/internal/imagefile"
)

// maxTextPartBytes exceeds any valid text part, so one that is cut off here still fails validation.
const maxTextPartBytes = 8 << 10

var textPartNames = []string{"id", "takenAt", "caption", "signerName", "signedAt"}

// uploadForm is the multipart body of an upload.
type uploadForm struct {
	domain.Upload
	content []byte
}

// readUploadForm reads the parts in any order and ignores unknown ones.
func readUploadForm(reader *multipart.Reader, kind domain.UploadKind, jobID uuid.UUID) (uploadForm, error) {
	form := uploadForm{Upload: domain.Upload{Kind: kind, JobID: jobID, Fields: map[string]string{}}}
	if err := form.readParts(reader); err != nil {
		return form, describeRequestError(err)
	}
	if len(form.content) > imagefile.MaxByteCount {
		return form, domain.Errorf(domain.CodeTooLarge, "file exceeds the limit of %d MiB", imagefile.MaxByteCount/mebibyte)
	}
	id, err := uuid.Parse(form.Fields["id"])
	if err != nil {
		return form, domain.NewFieldError("id", "must be a UUID")
	}
	form.ID = id
	return form, nil
}

func (f *uploadForm) readParts(reader *multipart.Reader) error {
	for {
		part, err := reader.NextPart()
		// A body that ends before its last boundary returns a wrapped io.EOF, which is an error.
		if errors.Is(err, io.EOF) && errors.Unwrap(err) == nil {
			return nil
		}
		if err == nil {
			err = f.readPart(part)
		}
		if err != nil {
			return err
		}
	}
}

func (f *uploadForm) readPart(part *multipart.Part) (err error) {
	switch name := part.FormName(); {
	case name == "file":
		f.content, err = io.ReadAll(part)
	case slices.Contains(textPartNames, name):
		var text []byte
		text, err = io.ReadAll(io.LimitReader(part, maxTextPartBytes))
		f.Fields[name] = string(text)
	}
	return err
}
