package httpapi

import (
	"context"

	"fielddispatch/internal/api"
)

func (s *Server) ListDocuments(ctx context.Context, request api.ListDocumentsRequestObject) (api.ListDocumentsResponseObject, error) {
	page, err := s.store.ListDocuments(ctx, getActor(ctx).OrgID, request.Params)
	return api.ListDocuments200JSONResponse(page), err
}

func (s *Server) GetDocument(ctx context.Context, request api.GetDocumentRequestObject) (api.GetDocumentResponseObject, error) {
	document, err := s.store.GetDocument(ctx, getActor(ctx).OrgID, request.ID)
	return api.GetDocument200JSONResponse(document), err
}

func (s *Server) SendDocumentEmail(ctx context.Context, request api.SendDocumentEmailRequestObject) (api.SendDocumentEmailResponseObject, error) {
	document, err := s.store.ResendDocument(ctx, getActor(ctx), request.ID, request.Body.RecipientEmail)
	return api.SendDocumentEmail201JSONResponse(document), err
}

func (s *Server) SetDocumentPayment(ctx context.Context, request api.SetDocumentPaymentRequestObject) (api.SetDocumentPaymentResponseObject, error) {
	document, err := s.store.SetPaymentState(ctx, getActor(ctx), request.ID, request.Body.PaymentState)
	return api.SetDocumentPayment200JSONResponse(document), err
}
