package filestore

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

const (
	defaultRegion = "us-east-1"

	// The timeouts let an upload get its 503 before the phone's 10-second timeout.
	dialTimeout           = 3 * time.Second
	responseHeaderTimeout = 6 * time.Second
)

// S3Config locates a bucket of an S3-compatible service. Region is optional.
type S3Config struct {
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// S3Store is a Store in an S3 bucket.
type S3Store struct {
	client *s3.Client
	bucket string
}

// NewS3Store sends no request, so the server starts while S3 is down.
// It uses only the credentials in config, never the SDK's default credential chain.
func NewS3Store(config S3Config) *S3Store {
	httpClient := awshttp.NewBuildableClient().
		WithDialerOptions(func(dialer *net.Dialer) { dialer.Timeout = dialTimeout }).
		WithTransportOptions(func(transport *http.Transport) { transport.ResponseHeaderTimeout = responseHeaderTimeout })

	client := s3.New(s3.Options{
		BaseEndpoint: aws.String(config.Endpoint),
		Region:       cmp.Or(config.Region, defaultRegion),
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle: true,
		HTTPClient:   httpClient,
		// The phone retries with its own backoff.
		Retryer: aws.NopRetryer{},
		// Several S3-compatible services reject the SDK's optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3Store{client: client, bucket: config.Bucket}
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key, contentType string, content io.ReadSeeker) error {
	input := &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: content}
	if _, err := s.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("put object %q in bucket %q: %w", key, s.bucket, err)
	}
	return nil
}

// Get implements Store.
func (s *S3Store) Get(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get object %q from bucket %q: %w", key, s.bucket, err)
	}
	return output.Body, nil
}
