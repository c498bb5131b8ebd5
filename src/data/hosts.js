/** Every host the app may contact. The gateway and remote images refuse all others. */
export const PROVIDER_HOSTS = {
  anthropic: 'api.anthropic.com',
  openai: 'api.openai.com',
  gemini: 'generativelanguage.googleapis.com',
};

export const LIBRARY_HOSTS = ['www.loc.gov', 'tile.loc.gov'];

export const ARCHIVE_HOSTS = [
  'npgallery.nps.gov',
  'catalog.archives.gov',
  'nara-media.s3.amazonaws.com',
];

/** The National Archives' bucket on a host that anyone can use, so its path counts too. */
export const ARCHIVE_BUCKET = 'https://s3.amazonaws.com/NARAprodstorage/';
