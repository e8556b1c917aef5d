package domain

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// DocumentRecord is a document inside a write transaction.
type DocumentRecord struct {
	api.Document
	// IsDeleted marks a deleted draft. The row stays, so that a later issue of it can be flagged.
	IsDeleted bool `json:"isDeleted"`
	// EmailID identifies the latest email, whose outcome EmailState reports.
	EmailID *uuid.UUID `json:"emailId"`
}

// DocumentEmail is one email of an issued document.
type DocumentEmail struct {
	ID         uuid.UUID `json:"id"`
	OrgID      uuid.UUID `json:"orgId"`
	DocumentID uuid.UUID `json:"documentId"`
	Recipient  string    `json:"recipient"`
}

// IsIssued reports whether the content is final. A converted quote is issued too.
func (d *DocumentRecord) IsIssued() bool {
	return d.State != api.DocumentStateDraft
}

// SetPaymentState records an issued invoice as paid, void or unpaid.
func (d *DocumentRecord) SetPaymentState(state api.PaymentState) error {
	if d.PaymentState == nil {
		return Errorf(CodeConflict, "only an issued invoice has a payment state")
	}
	d.PaymentState = &state
	return nil
}

// Resend queues another email. recipient defaults to the last recipient, then to the customer's address.
func (d *DocumentRecord) Resend(job *JobState, recipient *string) (DocumentEmail, error) {
	if !d.IsIssued() {
		return DocumentEmail{}, Errorf(CodeConflict, "a draft cannot be emailed")
	}
	address := strings.TrimSpace(GetOrDefault(cmp.Or(recipient, d.RecipientEmail, job.ContactEmail, d.Customer.Email), ""))
	if !IsEmailAddress(address) {
		return DocumentEmail{}, NewFieldError("recipientEmail", "must be an email address")
	}
	return d.queueEmail(uuid.New(), job.OrgID, address), nil
}

func (d *DocumentRecord) queueEmail(emailID, orgID uuid.UUID, recipient string) DocumentEmail {
	d.EmailID, d.RecipientEmail, d.EmailState = &emailID, &recipient, new(api.EmailStateQueued)
	return DocumentEmail{ID: emailID, OrgID: orgID, DocumentID: d.ID, Recipient: recipient}
}

// IsLatestEmail reports whether EmailState describes email, and not a later one.
func (d *DocumentRecord) IsLatestEmail(email DocumentEmail) bool {
	return d.EmailID != nil && *d.EmailID == email.ID
}
