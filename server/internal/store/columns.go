package store

import "fielddispatch/internal/api"

// Each column list is followed by the scanTargets function that matches it.

const organizationColumns = `id, name, country, currency, time_zone, trim_scale(default_tax_rate_pct)::text,
	address, phone, tax_id, payment_terms, footer, signature_required_default`

// getOrganizationTargets leaves out CanSendEmail, which is a setting of the server.
func getOrganizationTargets(organization *api.Organization) []any {
	return []any{
		&organization.ID, &organization.Name, &organization.Country, &organization.Currency, &organization.TimeZone,
		&organization.DefaultTaxRatePct, &organization.Address, &organization.Phone, &organization.TaxID,
		&organization.PaymentTerms, &organization.Footer, &organization.SignatureRequiredDefault,
	}
}

const fieldDefinitionColumns = `id, org_id, key, label, type, options, required, max_length, position, is_archived`

const selectFieldDefinitions = `SELECT ` + fieldDefinitionColumns + ` FROM field_definitions
	WHERE org_id = $1 ORDER BY position, key`

func getFieldDefinitionTargets(definition *api.FieldDefinition) []any {
	return []any{
		&definition.ID, &definition.OrgID, &definition.Key, &definition.Label, &definition.Type, &definition.Options,
		&definition.Required, &definition.MaxLength, &definition.Position, &definition.IsArchived,
	}
}

const priceListItemColumns = `id, description, unit_price_cents, trim_scale(tax_rate_pct)::text`

const selectPriceListItems = `SELECT ` + priceListItemColumns + ` FROM price_list_items
	WHERE org_id = $1 ORDER BY lower(description), id`

func getPriceListItemTargets(item *api.PriceListItem) []any {
	return []any{&item.ID, &item.Description, &item.UnitPriceCents, &item.TaxRatePct}
}

const photoColumns = `id, job_id, author_id, caption, taken_at,
	CASE WHEN file_key IS NOT NULL THEN '/jobs/' || job_id || '/photos/' || id END`

func getPhotoTargets(photo *api.Photo) []any {
	return []any{&photo.ID, &photo.JobID, &photo.AuthorID, &photo.Caption, &photo.TakenAt, &photo.RemotePath}
}

const signatureColumns = `id, job_id, author_id, signer_name, signed_at, '/jobs/' || job_id || '/signatures/' || id`

func getSignatureTargets(signature *api.Signature) []any {
	return []any{
		&signature.ID, &signature.JobID, &signature.AuthorID, &signature.SignerName, &signature.SignedAt,
		&signature.RemotePath,
	}
}

const documentColumns = `documents.id, documents.job_id, documents.author_id, documents.kind, documents.number,
	documents.original_number, documents.state, documents.currency, documents.subtotal, documents.tax, documents.total,
	documents.issued_at, documents.source_quote_id, documents.issuer, documents.customer, documents.recipient_email,
	documents.email_state, documents.payment_state, documents.needs_review, documents.created_at,
	(SELECT coalesce(json_agg(json_build_object(
			'id', line.id, 'description', line.description, 'quantity', trim_scale(line.quantity)::text,
			'unitPriceCents', line.unit_price_cents, 'taxRatePct', trim_scale(line.tax_rate_pct)::text
		) ORDER BY line.position), '[]')
		FROM line_items AS line WHERE line.org_id = documents.org_id AND line.document_id = documents.id)`

func getDocumentTargets(document *api.Document) []any {
	return []any{
		&document.ID, &document.JobID, &document.AuthorID, &document.Kind, &document.Number,
		&document.OriginalNumber, &document.State, &document.Currency, &document.Subtotal, &document.Tax, &document.Total,
		&document.IssuedAt, &document.SourceQuoteID, &document.Issuer, &document.Customer, &document.RecipientEmail,
		&document.EmailState, &document.PaymentState, &document.NeedsReview, &document.CreatedAt,
		&document.LineItems,
	}
}
