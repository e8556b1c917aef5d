package cli

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"strings"

	"fielddispatch/internal/api"
	"fielddispatch/internal/auth"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/store"
)

func (p Program) migrate(ctx context.Context, args []string) error {
	if err := parseFlags(new(flag.FlagSet), args); err != nil {
		return err
	}
	return p.withStore(ctx, func(database *store.Store) error {
		if err := database.Migrate(ctx); err != nil {
			return err
		}
		fmt.Fprintln(p.Stdout, "The database is up to date.")
		return nil
	})
}

func (p Program) createOrganization(ctx context.Context, args []string) error {
	var flags flag.FlagSet
	var organization domain.OrganizationCreate
	flags.StringVar(&organization.Name, "name", "", "")
	flags.StringVar(&organization.Country, "country", "", "")
	flags.StringVar(&organization.Currency, "currency", "", "")
	flags.StringVar(&organization.TimeZone, "time-zone", "", "")
	username, displayName := flags.String("username", "", ""), flags.String("display-name", "", "")
	if err := parseFlags(&flags, args, "name", "country", "currency", "time-zone", "username"); err != nil {
		return err
	}
	organization.Country, organization.Currency = strings.ToUpper(organization.Country), strings.ToUpper(organization.Currency)
	if err := organization.Validate(); err != nil {
		return err
	}
	account, err := p.readDispatcherAccount(*username, cmp.Or(*displayName, *username))
	if err != nil {
		return err
	}
	return p.withStore(ctx, func(database *store.Store) error {
		dispatcher, err := database.CreateOrganization(ctx, organization, account)
		if err != nil {
			return err
		}
		fmt.Fprintf(p.Stdout, "Created organization %s with the dispatcher %s.\n", dispatcher.OrgID, dispatcher.Username)
		return nil
	})
}

func (p Program) readDispatcherAccount(username, displayName string) (store.NewAccount, error) {
	account := store.NewAccount{Username: username, DisplayName: displayName, Role: api.RoleDispatcher}
	password, err := p.readPassword()
	if err != nil {
		return account, err
	}
	err = domain.ValidateWorkerCreate(api.WorkerCreate{Username: username, DisplayName: displayName, Password: password})
	if err != nil {
		return account, err
	}
	account.PasswordHash, err = auth.HashPassword(password)
	return account, err
}

func (p Program) resetPassword(ctx context.Context, args []string) error {
	var flags flag.FlagSet
	username := flags.String("username", "", "")
	if err := parseFlags(&flags, args, "username"); err != nil {
		return err
	}
	password, err := p.readPassword()
	if err != nil {
		return err
	}
	passwordHash, err := auth.HashPassword(password)
	if err != nil {
		return err
	}
	return p.withStore(ctx, func(database *store.Store) error {
		account, err := database.GetAccount(ctx, *username)
		if err != nil {
			return err
		}
		if err := database.ResetPassword(ctx, account.OrgID, account.ID, passwordHash); err != nil {
			return err
		}
		fmt.Fprintf(p.Stdout, "Reset the password of %s and ended the account's sessions.\n", account.Username)
		return nil
	})
}

func (p Program) rotateSyncEpoch(ctx context.Context, args []string) error {
	if err := parseFlags(new(flag.FlagSet), args); err != nil {
		return err
	}
	return p.withStore(ctx, func(database *store.Store) error {
		if err := database.RotateSyncEpoch(ctx); err != nil {
			return err
		}
		fmt.Fprintln(p.Stdout, "Rotated the sync epoch. Each phone resends its recent work at its next sync.")
		return nil
	})
}
