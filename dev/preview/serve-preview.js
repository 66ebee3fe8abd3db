const fs = require('node:fs');
const path = require('node:path');

const PAGES = {'/preview': 'preview.html', '/preview/app': 'app.html'};

/** Makes Metro serve the preview pages, whose script tag selects dev/index.js as the entry. */
const addPreviewPages = metroConfig => {
  metroConfig.resolver.platforms.push('web');
  metroConfig.server.enhanceMiddleware =
    metroMiddleware => (request, response, next) => {
      const page = PAGES[request.url.split('?')[0]];
      if (!page) {
        return metroMiddleware(request, response, next);
      }
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(fs.readFileSync(path.join(__dirname, page)));
    };
};

module.exports = {addPreviewPages};
