package store

import (
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerTypes makes a connection read times in UTC, exchange uuid.UUID values as bytes, and use the faster JSON
// implementation for the record sets that a write sends.
func registerTypes(types *pgtype.Map) {
	utcCodec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: utcCodec})
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	types.RegisterType(uuidType)
	types.RegisterType(&pgtype.Type{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}})
	jsonCodec := &pgtype.JSONCodec{Marshal: json.Marshal, Unmarshal: json.Unmarshal}
	jsonType := &pgtype.Type{Name: "json", OID: pgtype.JSONOID, Codec: jsonCodec}
	types.RegisterType(jsonType)
	types.RegisterType(&pgtype.Type{Name: "_json", OID: pgtype.JSONArrayOID, Codec: &pgtype.ArrayCodec{ElementType: jsonType}})
}

// uuidCodec exists because pgx otherwise converts each uuid.UUID to text and back, through database/sql's interfaces.
// That is a large part of the time of a pull or a push.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

func (c uuidCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan reads NULL as uuid.Nil.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	id := target.(*uuid.UUID)
	*id = uuid.Nil
	copy(id[:], source)
	return nil
}
