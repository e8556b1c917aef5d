export const joinClasses = (...classNames) => classNames.filter(Boolean).join(' ');
