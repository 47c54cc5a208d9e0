# Untried: this image has never been built. See docs/operating.md.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:24-slim
# The server locks its data folder with flock, so that a second container cannot open the same embedded database.
RUN --mount=from=build,source=/package,target=/package \
    command -v flock && npm install --global /package/*.tgz && npm cache clean --force
USER node
WORKDIR /home/node
# The default data folder, so that commands run with `docker exec` find it too.
RUN mkdir -m 700 .invoicing-point-sale
VOLUME /home/node/.invoicing-point-sale
EXPOSE 3000
HEALTHCHECK --start-period=2m \
    CMD ["node", "-e", "fetch('http://127.0.0.1:3000/healthz').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["invoicing-point-sale"]
CMD ["serve", "--host", "0.0.0.0"]
