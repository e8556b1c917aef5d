package httpapi

import (
	"context"

	"fielddispatch/internal/api"
)

func (s *Server) ListPriceListItems(ctx context.Context, _ api.ListPriceListItemsRequestObject) (api.ListPriceListItemsResponseObject, error) {
	items, err := s.store.ListPriceListItems(ctx, getActor(ctx).OrgID)
	return api.ListPriceListItems200JSONResponse{PriceListItems: items}, err
}

func (s *Server) CreatePriceListItem(ctx context.Context, request api.CreatePriceListItemRequestObject) (api.CreatePriceListItemResponseObject, error) {
	item, err := s.store.CreatePriceListItem(ctx, getActor(ctx), *request.Body)
	return api.CreatePriceListItem201JSONResponse(item), err
}

func (s *Server) UpdatePriceListItem(ctx context.Context, request api.UpdatePriceListItemRequestObject) (api.UpdatePriceListItemResponseObject, error) {
	item, err := s.store.UpdatePriceListItem(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdatePriceListItem200JSONResponse(item), err
}

func (s *Server) DeletePriceListItem(ctx context.Context, request api.DeletePriceListItemRequestObject) (api.DeletePriceListItemResponseObject, error) {
	return api.DeletePriceListItem204Response{}, s.store.DeletePriceListItem(ctx, getActor(ctx), request.ID)
}
