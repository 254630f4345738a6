FROM node:22-bookworm-slim AS build
WORKDIR /tackwall
COPY . .
RUN npm ci --ignore-scripts \
  && npm run build \
  && rm -r node_modules \
  && npm ci --ignore-scripts --omit=dev --workspaces=false

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install --yes --no-install-recommends ffmpeg \
  && rm -r /var/lib/apt/lists/* \
  && install --directory --owner=node --group=node /var/lib/tackwall
WORKDIR /tackwall
COPY --from=build /tackwall/package.json ./
COPY --from=build /tackwall/node_modules node_modules
COPY --from=build /tackwall/dist dist
RUN ln -s /tackwall/dist/tackwall.js /usr/local/bin/tackwall
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["tackwall", "serve"]
