// From the headers of the TeX files that the hyphen package converts. The package omits them.
const LPPL_NOTICE =
  'These patterns may be distributed and modified under the conditions of the LaTeX Project ' +
  'Public License (latex-project.org/lppl), in the version named or any later one. The original ' +
  'file is part of hyph-utf8 (ctan.org/pkg/hyph-utf8).';

const PORTUGUESE_NOTICE = `
Redistribution and use in source and binary forms, with or without modification, are permitted
provided that the following conditions are met:

* Redistributions of source code must retain the above copyright notice, this list of conditions and
the following disclaimer.

* Redistributions in binary form must reproduce the above copyright notice, this list of conditions
and the following disclaimer in the documentation and/or other materials provided with the
distribution.

* Neither the name of the University of Campinas, of the University of Minho nor the names of its
contributors may be used to endorse or promote products derived from this software without specific
prior written permission.

THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS AND CONTRIBUTORS "AS IS" AND ANY EXPRESS OR
IMPLIED WARRANTIES, INCLUDING, BUT NOT LIMITED TO, THE IMPLIED WARRANTIES OF MERCHANTABILITY AND
FITNESS FOR A PARTICULAR PURPOSE ARE DISCLAIMED. IN NO EVENT SHALL PEDRO J. DE REZENDE OR J.JOAO
DIAS ALMEIDA BE LIABLE FOR ANY DIRECT, INDIRECT, INCIDENTAL, SPECIAL, EXEMPLARY, OR CONSEQUENTIAL
DAMAGES (INCLUDING, BUT NOT LIMITED TO, PROCUREMENT OF SUBSTITUTE GOODS OR SERVICES; LOSS OF USE,
DATA, OR PROFITS; OR BUSINESS INTERRUPTION) HOWEVER CAUSED AND ON ANY THEORY OF LIABILITY, WHETHER
IN CONTRACT, STRICT LIABILITY, OR TORT (INCLUDING NEGLIGENCE OR OTHERWISE) ARISING IN ANY WAY OUT OF
THE USE OF THIS SOFTWARE, EVEN IF ADVISED OF THE POSSIBILITY OF SUCH DAMAGE.
`;

/** An entry without `text` gets that of a package with the same licence. */
export const HYPHENATION_LICENSES = [
  {
    name: 'hyph-de-1996',
    license: 'MIT',
    copyright:
      'Copyright (c) 2013-2024 Stephan Hennig, Werner Lemberg, Günter Milde, Sander van Geloven, ' +
      'Georg Pfeiffer, Gisbert W. Selke, Tobias Wendorf, Keno Wehr',
  },
  {
    name: 'hyph-en-us',
    license: 'FSFAP',
    copyright: 'Copyright (C) 1990, 2004, 2005 Gerard D.C. Kuiken',
    text:
      'Copying and distribution of this file, with or without modification, are permitted in any ' +
      'medium without royalty provided the copyright notice and this notice are preserved.',
  },
  {
    name: 'hyph-es',
    license: 'MIT',
    copyright: 'Copyright (C) 1993, 1997 Javier Bezos, 2001-2019 Javier Bezos, CervanTeX',
  },
  {
    name: 'hyph-fr',
    license: 'MIT',
    copyright: 'Copyright (C) 1994-2002 Daniel Flipo, Bernard Gaulle, 2016 Arthur Reutenauer',
  },
  { name: 'hyph-it', license: 'MIT', copyright: 'Copyright (C) 2008-2011 Claudio Beccari' },
  { name: 'hyph-nl', license: 'MIT', copyright: 'Copyright (C) 1996 Piet Tutelaers' },
  {
    name: 'hyph-pl',
    license: 'MIT',
    copyright: 'Copyright (C) 1987-1995 Hanna Kołodziejska, Bogusław Jackowski, Marek Ryćko',
  },
  {
    name: 'hyph-pt',
    license: 'BSD-3-Clause',
    copyright:
      'Copyright (C) 1987, 1994, 1996, 2015 Pedro J. de Rezende, 1996, 2015 J. Joao Dias Almeida, ' +
      '2024 Leonardo Araujo and Aline Benevides',
    text: PORTUGUESE_NOTICE,
  },
  {
    name: 'hyph-sv',
    license: 'LPPL-1.2',
    copyright: 'Copyright (C) 1994 Jan Michael Rynning',
    text: LPPL_NOTICE,
  },
  {
    name: 'hyph-tr',
    license: 'LPPL-1.0',
    copyright: 'Copyright (C) 1987 Pierre A. MacKay, 2008, 2011 TUG',
    text: LPPL_NOTICE,
  },
];
