import { Link, NavLink } from 'react-router';

import { NewJobButton } from '@console/components/jobForm/NewJobButton';
import { joinClasses } from '@console/utils/joinClasses';

import { AccountMenu } from './AccountMenu';
import { JobSearch } from './JobSearch';
import { LiveIndicator } from './LiveIndicator';
import { Logo } from './Logo';

const NAVIGATION_LINKS = [
  { to: '/board', label: 'Board' },
  { to: '/map', label: 'Map' },
  { to: '/jobs', label: 'Jobs' },
  { to: '/billing', label: 'Billing' },
  { to: '/team', label: 'Team' },
  { to: '/settings', label: 'Settings' },
];

const getLinkClasses = ({ isActive }) =>
  joinClasses(
    'flex h-9 items-center rounded-full px-3.5 font-semibold transition-colors !outline-white',
    isActive ? 'bg-white text-header' : 'text-white/85 hover:bg-white/10 hover:text-white',
  );

export function TopBar({ connectionState }) {
  return (
    <div className="flex flex-wrap items-center gap-x-6 gap-y-2 bg-header px-4 py-2.5 text-white sm:px-6">
      <a href="#content" className="sr-only !outline-white focus:not-sr-only">
        Skip to content
      </a>
      <Link to="/board" className="flex items-center gap-2.5 rounded text-lg font-bold !outline-white">
        <Logo />
        Field Dispatch
      </Link>
      <nav aria-label="Main" className="flex flex-wrap gap-1">
        {NAVIGATION_LINKS.map(({ to, label }) => (
          <NavLink key={to} to={to} className={getLinkClasses}>
            {label}
          </NavLink>
        ))}
      </nav>
      <div className="flex min-w-0 flex-1 basis-80 items-center justify-end gap-2">
        <LiveIndicator state={connectionState} />
        <JobSearch />
        <NewJobButton variant="header" className="!h-9 !outline-white" />
        <AccountMenu />
      </div>
    </div>
  );
}
