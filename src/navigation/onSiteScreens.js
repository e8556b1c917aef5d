export const onSiteScreens = [];
