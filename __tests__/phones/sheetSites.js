const { readFileSync, readdirSync } = require('node:fs');
const { relative } = require('node:path');

/** Visits each element that makes a sheet: the two frames, and any `…Sheet` that is given its title. */
const visitSites = (file, visit) => ({
  JSXOpeningElement({ node }) {
    const { name = '' } = node.name;
    const isTitled = node.attributes.some(each => each.name?.name === 'title');
    if (/^Sheet(Slot)?$/.test(name) || (/Sheet$/.test(name) && isTitled)) {
      visit(`${relative('.', file)}:${node.loc.start.line}`, node);
    }
  },
});

/** A Babel plugin that gives each sheet its place in the source, as the prop `site`. */
module.exports = ({ types }) => ({
  pre: ({ path, opts }) =>
    path.traverse(
      visitSites(opts.filename, (site, node) =>
        node.attributes.push(
          types.jsxAttribute(
            types.jsxIdentifier('site'),
            types.stringLiteral(site),
          ),
        ),
      ),
    ),
});

module.exports.allSheetSites = () => {
  const { parseSync, traverse } = require('@babel/core');
  const sites = [];
  for (const name of readdirSync('src', { recursive: true }).sort()) {
    const file = `src/${name}`;
    const source = file.endsWith('.tsx') ? readFileSync(file, 'utf8') : '';
    if (source.includes('Sheet')) {
      traverse(
        parseSync(source, {
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
        }),
        visitSites(file, site => sites.push(site)),
      );
    }
  }
  return sites;
};
