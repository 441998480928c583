<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Orderleaf preview</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #8c867a;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* As on a phone: no scrollbars, no focus ring inside a field, and multiline inputs that grow. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      body > dialog {
        width: 340px;
        margin: auto;
        padding: 20px;
        border-radius: 12px;
        font: 14px/1.5 sans-serif;
        white-space: pre-wrap;
      }
      body > dialog :is(a, button) {
        display: inline-block;
        margin: 16px 16px 0 0;
        color: #0b57d0;
        font-weight: bold;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const bundleName = new URLSearchParams(location.search).get('bundle');
      const isProduction = bundleName === 'production' || bundleName === 'minified';
      const bundleOptions = new URLSearchParams({
        platform: 'web',
        dev: !isProduction,
        minify: bundleName === 'minified',
        hot: false,
        lazy: true,
        'transform.engine': 'hermes',
        'transform.routerRoot': 'app',
        unstable_transformProfile: 'hermes-stable',
      });
      if (isProduction) {
        document.head.append(
          Object.assign(document.createElement('link'), { rel: 'stylesheet', href: '/_styles.css' }),
        );
      }
      document.body.append(
        Object.assign(document.createElement('script'), { src: `/dev/index.bundle?${bundleOptions}` }),
      );
    </script>
  </body>
</html>
