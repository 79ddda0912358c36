export const HELP = `Usage: window-project-dashboard [command]

With no command, starts the server and serves the web app.

Commands:
  snapshot make [team-id]     take a snapshot of one team, or of the accounts and each team; the server may be running
  snapshot list [team-id]     list the snapshots in DATA_DIR/snapshots
  snapshot verify [file...]   read these snapshots, or all of them, to the end
  snapshot restore <file>     save the team as it is, then put it back as in the file; stop every server first
                              (a snapshot of the accounts adds those that are missing)
      --owner <address>       the Owner of a team that is not there, in place of the snapshot's
  -h, --help                  show this text
  -v, --version               show the version

Settings come from the environment:
  PORT, HOST          where to listen (3000, 127.0.0.1)
  DATA_DIR            the database, the snapshots, the outbox and the generated key (your data folder)
  DATA_KEY            encrypts the data, at least 32 characters (generated into DATA_DIR/data.key)
  DATABASE_URL        postgres:// address of a database to use in place of the embedded one
  SMTP_URL            smtp:// or smtps:// address of the mail server (unset: mail goes to DATA_DIR/outbox)
  MAIL_FROM           the sender of mail
  PUBLIC_URL          the server's address as users reach it, for the link in invites
  TRUST_PROXY         addresses of the reverse proxies in front, comma-separated (none)
  PUSH_URL            the push relay's address (unset: nothing is pushed to closed apps)
  PUSH_ACCESS_TOKEN   the relay's access token, if it asks for one
  TRIAL_DAYS          length of the free trial (14)
  PRICE_CENTS         the weekly price shown (499)
  RATE_LIMIT          on or off (on)
  LOG_LEVEL           silent, error, warn or info, which logs each request (warn)`;
