# Untried: this has never been started. See docs/operating.md.
name: invoicing-point-sale

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 1m
    environment:
      DATABASE_URL: postgres://pos@database/pos
      PGPASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
      POS_PUBLIC_URL: https://${POS_DOMAIN:?set it in .env, like tienda.example.com}
      # Its port is not published, so only the proxy reaches it.
      POS_TRUSTED_PROXIES: uniquelocal
      POS_SMTP_URL: ${POS_SMTP_URL:-}
      POS_MAIL_FROM: ${POS_MAIL_FROM:-}
    volumes:
      # Holds secret.key, without which the certificates in the database cannot be read.
      - data:/home/node/.invoicing-point-sale
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: pos
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, pos]
      interval: 5s
      retries: 20

  # Gets and renews the domain's certificate by itself.
  proxy:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, "${POS_DOMAIN}", --to, "server:3000"]
    ports: ["80:80", "443:443"]
    volumes:
      - certificates:/data
    depends_on: [server]

volumes:
  data:
  database:
  certificates:
