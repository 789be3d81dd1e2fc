// Files that leave the app and come into it: tables, archives and backups.
export default {
  files: {
    size: { kilobytes: '{size} KB', megabytes: '{size} MB', gigabytes: '{size} GB' },
    tooLarge: 'This file is {size}. The limit is {limit}.',
    noRoom: 'This needs about {needed} of free space, and {free} is left. Free some and try again.',
  },
};
