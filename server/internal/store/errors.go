package store

import (
	"context"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"fielddispatch/internal/domain"
)

// ClassifyError returns the domain.Error that err is or wraps, or the one that describes a database failure.
func ClassifyError(err error) *domain.Error {
	if coded, ok := errors.AsType[*domain.Error](err); ok {
		return coded
	}
	switch {
	case isUnavailable(err):
		return &domain.Error{Code: domain.CodeUnavailable, Message: "the database is unavailable", Cause: err}
	case hasSQLState(err, pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter):
		return &domain.Error{Code: domain.CodeInvalid, Message: "text must be UTF-8 without NUL characters"}
	default:
		return &domain.Error{Code: domain.CodeInternal, Message: "internal server error", Cause: err}
	}
}

func isUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(pgError.Code) || pgerrcode.IsOperatorIntervention(pgError.Code) ||
			pgerrcode.IsInsufficientResources(pgError.Code) || pgError.Code == pgerrcode.ReadOnlySQLTransaction
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}

func hasSQLState(err error, codes ...string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, pgError.Code)
}

func isConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgerrcode.IsIntegrityConstraintViolation(pgError.Code) && pgError.ConstraintName == constraintName
}

// mapNoRows turns pgx.ErrNoRows into CodeNotFound, and returns any other error unchanged.
func mapNoRows(err error, recordName string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.NewNotFoundError(recordName)
	}
	return err
}
