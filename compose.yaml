# Settings come from a .env file beside this one. See docs/deployment.md.
services:
  tackwall:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 2m
    env_file: .env
    environment:
      DATABASE_URL: postgres://tackwall:${POSTGRES_PASSWORD:?}@postgres/tackwall
      MEDIA_DIR: /var/lib/tackwall
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - media:/var/lib/tackwall
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: tackwall
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tackwall
      interval: 5s
      retries: 12

volumes:
  database:
  media:
